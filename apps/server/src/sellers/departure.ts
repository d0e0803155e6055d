import { SEALED_IDENTITY_YEARS } from '@marketplace/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables';
import { orders } from '../orders/tables';
import type { Context, Transaction } from '../platform/context';
import { defineJob, schedule, worker } from '../platform/jobs';
import { verifications, verifiedIdentities } from './tables';

const identityExpiry = defineJob('identity.erase');

async function eraseIdentity({ db }: Context, userId: string) {
  await db.delete(verifiedIdentities).where(eq(verifiedIdentities.userId, userId));
}

async function hasSold({ db }: Context, sellerId: string) {
  const sales = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.sellerId, sellerId), isNotNull(orders.paidAt)))
    .limit(1);
  return sales.length > 0;
}

/** Erases a departing user's applications. Of one who sold or is suspended, the identity stays sealed. */
export async function sealIdentity(tx: Transaction, user: UserRow): Promise<void> {
  await tx.db.delete(verifications).where(eq(verifications.userId, user.id));
  if (!user.suspendedAt && !(await hasSold(tx, user.id))) return eraseIdentity(tx, user.id);
  const dueAt = new Date(tx.now);
  dueAt.setUTCFullYear(dueAt.getUTCFullYear() + SEALED_IDENTITY_YEARS);
  await schedule(tx, identityExpiry, { key: user.id, dueAt });
}

export const identityExpiryWorker = worker(identityExpiry, (context, { key }) =>
  eraseIdentity(context, key),
);
