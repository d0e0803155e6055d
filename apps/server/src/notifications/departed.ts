import { eq } from 'drizzle-orm';
import { wording } from '../locales';
import type { NoticeKind, NoticeParams } from '../locales/noticeKinds';
import type { Transaction } from '../platform/context';
import { queueMail } from '../platform/mail';
import { wordNotice } from './notices';
import { departedContacts } from './tables';

const askingForAccount: NoticeKind[] = ['payout.failed', 'refund.failed', 'refund.needs_details'];

/** A deleted account has no inbox, so its notices about money go as plain mail. Others get nothing. */
export async function mailDeparted<Kind extends NoticeKind>(
  tx: Transaction,
  userId: string,
  kind: Kind,
  params: NoticeParams[Kind],
): Promise<void> {
  const [row] = await tx.db
    .select()
    .from(departedContacts)
    .where(eq(departedContacts.userId, userId));
  if (!row) return;
  const { email, language } = tx.vault.openJson(row.contact);
  const { title, text } = wordNotice({ kind, params }, language);
  const advice = askingForAccount.includes(kind) ? [wording[language].account.departedAdvice] : [];
  await queueMail(tx, { to: email, subject: title, text: [text, ...advice].join('\n\n') });
}
