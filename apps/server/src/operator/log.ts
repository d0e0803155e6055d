import { id, type operatorCalls, type Received } from '@marketplace/contract';
import { and, desc, eq, like, lt, notLike } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { asPerson } from '../accounts/users';
import { decisions } from '../decisions/tables';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/paging';

export async function readLog(
  { db }: Context,
  { page, limit, only }: Received<typeof operatorCalls.log>['query'],
) {
  const before = readCursor(id, page);
  const rows = await db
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
  const items = rows.map(({ decision, operator }) => ({
    ...decision,
    operator: operator && asPerson(operator),
  }));
  return toPage(items, limit, (entry) => entry.id);
}
