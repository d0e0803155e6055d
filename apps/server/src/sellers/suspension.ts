import { type Explanation, explanationText } from '@marketplace/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { updateUser } from '../accounts/users';
import { logDecision, refuseOwnCase } from '../decisions/decisions';
import { changeListings } from '../listings/listings';
import { listings } from '../listings/tables';
import { newId } from '../platform/columns';
import type { Transaction, Viewer } from '../platform/context';
import { refuse } from '../platform/errors';
import { notifyReinstated, notifySuspended } from './notices';

/** Suspends a seller or lifts it. One who has deleted the account may still be owed a payout. */
export async function setSuspended(
  tx: Transaction,
  operator: Viewer,
  sellerId: string,
  suspended: boolean,
  why: Explanation,
) {
  refuseOwnCase(operator, sellerId);
  const [seller] = await tx.db
    .select()
    .from(users)
    .where(eq(users.id, sellerId))
    .for('no key update');
  if (!seller) refuse('not_found');
  if (suspended === (seller.suspendedAt !== null))
    refuse(suspended ? 'already_suspended' : 'not_suspended');

  await updateUser(tx, sellerId, { suspendedAt: suspended ? tx.now : null });
  await changeListings(tx, and(eq(listings.sellerId, sellerId), isNull(listings.deletedAt)), {
    sellerSuspended: suspended,
  });
  await logDecision(tx, {
    operatorId: operator.id,
    action: suspended ? 'suspend_seller' : 'reinstate_seller',
    subjectType: 'user',
    subjectId: sellerId,
    reason: explanationText(why),
  });
  if (seller.deletedAt) return;
  const notice = { userId: sellerId, cause: newId(), link: '/verification' };
  if (suspended) await notifySuspended(tx, { ...notice, params: { reason: why.reason } });
  else await notifyReinstated(tx, { ...notice, params: {} });
}
