import { and, eq, not } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables';
import { balanceOf } from '../ledger/ledger';
import type { Context, Transaction } from '../platform/context';
import { refuse } from '../platform/errors';
import { isUnsettled, payoutAccounts, refundAccounts, transfers } from './tables';

export async function isOwedMoney(context: Context, sellerId: string): Promise<boolean> {
  const unsent = and(eq(transfers.payeeId, sellerId), eq(transfers.kind, 'payout'), isUnsettled);
  return (
    (await balanceOf(context, sellerId)) > 0 || (await context.db.$count(transfers, unsent)) > 0
  );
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
