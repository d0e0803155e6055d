import type { Language, NoticeTopic } from '@marketplace/contract';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { newId } from '../platform/columns';
import type { Transaction } from '../platform/context';
import { lookUp, preparedWrite } from '../platform/database';
import { defineJob, scheduleEach, worker } from '../platform/jobs';
import { type NoticeRow, notices } from './tables';

type Wording<Params> = Record<Language, (params: Params) => [title: string, text: string]>;

// Notices are stored unworded, so that the inbox follows its reader's language.
const kinds = new Map<string, { topic: NoticeTopic; wording: Wording<never> }>();

const noticeMail = defineJob('notice.mail', 'mail');

const { placeholder } = sql;

const insertNotice = preparedWrite((db) => {
  const written = db.$with('written').as(
    db
      .insert(notices)
      .values({
        id: placeholder('id'),
        userId: placeholder('userId'),
        kind: placeholder('kind'),
        cause: placeholder('cause'),
        params: placeholder('params'),
        link: placeholder('link'),
        at: placeholder('at'),
      })
      .onConflictDoNothing()
      .returning({ key: notices.id, dueAt: notices.at }),
  );
  return scheduleEach(db, noticeMail, written);
});

/**
 * Declares a kind of notice, and answers the function that writes one in the transaction of its
 * cause. A user gets one notice of a kind for each `cause`. `Params` must survive JSON.
 */
export function defineNotice<Params extends object>(
  kind: string,
  topic: NoticeTopic,
  wording: Wording<Params>,
) {
  kinds.set(kind, { topic, wording });
  return async (
    tx: Transaction,
    notice: { userId: string; cause: string; link: string; params: Params },
  ) => {
    await insertNotice(tx, { id: newId(), kind, at: tx.now, ...notice });
  };
}

export function wordNotice({ kind, params }: NoticeRow, language: Language) {
  const definition = kinds.get(kind);
  if (!definition) throw new Error(`No notice is of kind ${kind}`);
  const [title, text] = definition.wording[language](params as never);
  return { topic: definition.topic, title, text };
}

const selectWithReader = lookUp((db) =>
  db
    .select({
      notice: notices,
      email: users.email,
      language: users.language,
      mutedTopics: users.mutedTopics,
    })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.userId))
    .where(eq(notices.id, placeholder('id'))),
);

export const noticeMailWorker = worker(noticeMail, async (context, { key }) => {
  const [row] = await selectWithReader(context, { id: key });
  if (!row?.email) return;
  const { topic, title, text } = wordNotice(row.notice, row.language);
  if (row.mutedTopics.includes(topic)) return;
  await context.mailer.send({
    to: row.email,
    subject: title,
    text: `${text}\n\n${context.settings.publicUrl}${row.notice.link}`,
  });
});
