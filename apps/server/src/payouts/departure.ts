import { and, eq, gt, isNotNull, isNull, not } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables';
import { balanceOf } from '../ledger/ledger';
import { orders } from '../orders/tables';
import { reversals } from '../payments/tables';
import { type Context, transact, type Transaction } from '../platform/context';
import { refuse } from '../platform/errors';
import { recurring } from '../platform/jobs';
import { nextCutOff } from './calendar';
import { isUnsettled, payoutAccounts, refundAccounts, transfers } from './tables';

/** Money kept back for an undecided reversal counts, since it may yet be released. */
export async function isOwedMoney(context: Context, sellerId: string): Promise<boolean> {
  const { db } = context;
  if ((await balanceOf(context, sellerId)) > 0) return true;
  const unsent = and(eq(transfers.payeeId, sellerId), eq(transfers.kind, 'payout'), isUnsettled);
  if ((await db.$count(transfers, unsent)) > 0) return true;
  const holds = await db
    .select({ id: reversals.id })
    .from(reversals)
    .innerJoin(orders, eq(orders.id, reversals.orderId))
    .where(and(isNull(reversals.borneBy), gt(reversals.heldJpy, 0), eq(orders.sellerId, sellerId)))
    .limit(1);
  return holds.length > 0;
}

/** For someone whose account is deleted. What money still on its way needs is kept. */
export async function eraseBankDetails(tx: Transaction, userId: string): Promise<void> {
  if (await isOwedMoney(tx, userId)) return;
  await tx.db.delete(payoutAccounts).where(eq(payoutAccounts.sellerId, userId));
  await tx.db.delete(refundAccounts).where(eq(refundAccounts.buyerId, userId));
  await tx.db
    .update(transfers)
    .set({ account: null })
    .where(and(eq(transfers.payeeId, userId), not(isUnsettled)));
}

/** Whether money is owed with no account for it, or only one that the bank has refused. */
export async function needsPayoutAccount(context: Context, userId: string): Promise<boolean> {
  if (!(await isOwedMoney(context, userId))) return false;
  const [account] = await context.db
    .select()
    .from(payoutAccounts)
    .where(eq(payoutAccounts.sellerId, userId));
  return !account || account.problem !== null;
}

/** Call it as an account is deleted, while `user` still has its email. */
export async function settleDeparture(tx: Transaction, user: UserRow): Promise<void> {
  const { id, email, language } = user;
  if (await needsPayoutAccount(tx, id)) refuse('payout_account_required');
  await tx.db
    .update(payoutAccounts)
    .set({ contact: email && tx.vault.sealJson({ email, language }) })
    .where(eq(payoutAccounts.sellerId, id));
  await eraseBankDetails(tx, id);
}

/** For a departed seller whose last payout never came to be sent, as when a reversal took it. */
export const departedSweeper = recurring('payouts.erase_departed', nextCutOff, async (context) => {
  const departed = await context.db
    .select({ sellerId: payoutAccounts.sellerId })
    .from(payoutAccounts)
    .where(isNotNull(payoutAccounts.contact));
  for (const { sellerId } of departed) {
    await transact(context, (tx) => eraseBankDetails(tx, sellerId));
  }
});
