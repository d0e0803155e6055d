import type { addressInput } from '@marketplace/contract';
import { desc, eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { lockUser } from '../accounts/users';
import type { Context, Transaction } from '../platform/context';
import { only, prepared } from '../platform/database';
import { refuse } from '../platform/errors';
import { addresses } from './tables';

const MAX_ADDRESSES = 20;

const selectAddresses = prepared((db) =>
  db
    .select()
    .from(addresses)
    .where(eq(addresses.userId, sql.placeholder('userId')))
    .orderBy(desc(addresses.isDefault), desc(addresses.id)),
);

export const addressesOf = (context: Context, userId: string) =>
  selectAddresses(context, { userId });

export async function addAddress(
  tx: Transaction,
  userId: string,
  input: z.output<typeof addressInput>,
) {
  await lockUser(tx, userId);
  const { length } = await addressesOf(tx, userId);
  if (length >= MAX_ADDRESSES) refuse('address_book_full');
  const isDefault = length === 0 || input.isDefault === true;
  if (isDefault)
    await tx.db.update(addresses).set({ isDefault: false }).where(eq(addresses.userId, userId));
  return only(
    await tx.db
      .insert(addresses)
      .values({ ...input, line2: input.line2 || null, userId, isDefault })
      .returning(),
  );
}
