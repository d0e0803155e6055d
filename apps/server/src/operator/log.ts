import { id, type operatorCalls, type Received } from '@marketplace/contract';
import { and, desc, eq, like, lt, notLike } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { asPerson } from '../accounts/users';
import { decisions } from '../decisions/tables';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/paging';
import { subjectNames } from './subjectNames';

export async function readLog(
  context: Context,
  { page, limit, only }: Received<typeof operatorCalls.log>['query'],
) {
  const before = readCursor(id, page);
  const rows = await context.db
    .select({ decision: decisions, operator: users })
    .from(decisions)
    .leftJoin(users, eq(users.id, decisions.operatorId))
    .where(
      and(
        before ? lt(decisions.id, before) : undefined,
        only && (only === 'views' ? like : notLike)(decisions.action, 'view\\_%'),
      ),
    )
    .orderBy(desc(decisions.id))
    .limit(limit + 1);
  const names = await subjectNames(
    context,
    rows.map(({ decision }) => decision),
  );
  const items = rows.map(({ decision, operator }) => ({
    ...decision,
    subjectName: names.get(decision.subjectId) ?? null,
    operator: operator && asPerson(operator),
  }));
  return toPage(items, limit, (entry) => entry.id);
}
