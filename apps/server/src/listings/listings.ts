import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../platform/context';
import { only, prepared } from '../platform/database';
import { refuse } from '../platform/errors';
import { indexListings } from '../search/searchIndex';
import { type ListingRow, listings } from './tables';

export type ListingChanges = Partial<typeof listings.$inferInsert>;

const byId = eq(listings.id, sql.placeholder('id'));
const selectLocked = prepared((db) => db.select().from(listings).where(byId).for('no key update'));

export async function lockListing(tx: Transaction, id: string): Promise<ListingRow> {
  return (await selectLocked(tx, { id }))[0] ?? refuse('not_found');
}

export async function lockOwnListing(
  tx: Transaction,
  id: string,
  sellerId: string,
): Promise<ListingRow> {
  const listing = await lockListing(tx, id);
  if (listing.sellerId !== sellerId) refuse('forbidden');
  if (listing.deletedAt) refuse('listing_removed');
  return listing;
}

/** Every change but a sale goes through here, so that search is never behind. */
export async function changeListings(
  tx: Transaction,
  which: SQL | undefined,
  changes: ListingChanges,
): Promise<ListingRow[]> {
  const rows = await tx.db
    .update(listings)
    .set({ ...changes, updatedAt: tx.now })
    .where(which ?? sql`false`)
    .returning();
  await indexListings(tx, rows);
  return rows;
}

export async function changeListing(
  tx: Transaction,
  id: string,
  changes: ListingChanges,
): Promise<ListingRow> {
  return only(await changeListings(tx, eq(listings.id, id), changes));
}

/** The drafts must be locked, and fit to publish. They join the shop as its newest listings. */
export async function putOnSale(tx: Transaction, draftIds: string[]): Promise<ListingRow[]> {
  const rows = await tx.db
    .update(listings)
    .set({ draft: false, serial: sql`default`, createdAt: tx.now, updatedAt: tx.now })
    .where(and(inArray(listings.id, draftIds), eq(listings.draft, true)))
    .returning();
  await indexListings(tx, rows);
  return rows;
}

const addStock = prepared((db) =>
  db
    .update(listings)
    .set({
      stock: sql`${listings.stock} + ${sql.placeholder('units')}`,
      version: sql`${listings.version} + 1`,
      everOrdered: true,
    })
    .where(byId)
    .returning({ stock: listings.stock }),
);

/** Takes units for an order (negative), or gives a cancelled order's back. */
export async function moveStock(tx: Transaction, id: string, units: number): Promise<void> {
  const { stock } = only(await addStock(tx, { id, units }));
  const soldOutOrBack = stock === 0 || stock === units;
  if (soldOutOrBack) await indexListings(tx, [await lockListing(tx, id)]);
}
