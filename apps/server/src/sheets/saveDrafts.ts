import type { ListingFields } from '@marketplace/contract';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { UserRow } from '../accounts/tables';
import { changesContent, editListing } from '../listings/publishing';
import { type ListingRow, listings } from '../listings/tables';
import { newId } from '../platform/columns';
import type { Transaction } from '../platform/context';
import { inChunks } from '../platform/database';
import { saveSlots, type Slot, urlsIn } from './namedPhotos';

export const REQUIRED_FIELDS = [
  'title',
  'category',
  'condition',
  'priceJpy',
  'shippingFeeJpy',
  'stock',
  'shipFromPrefecture',
] as const;

export type DraftFields = Partial<ListingFields> &
  Pick<ListingFields, (typeof REQUIRED_FIELDS)[number]>;

export type DraftChange = { slots?: Slot[] } & (
  | { listing?: undefined; fields: DraftFields }
  | { listing: ListingRow; fields: Partial<ListingFields> }
);

type Values = typeof listings.$inferInsert & { id: string };

const REWRITTEN = [
  ...REQUIRED_FIELDS,
  'description',
  'language',
  'translations',
  'foodFacts',
  'productCode',
  'importStatus',
  'version',
  'editedVersion',
  'contentVersion',
  'updatedAt',
] satisfies (keyof Values)[];

const fromNewRow = Object.fromEntries(
  REWRITTEN.map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
);

const requestFor = (badge: boolean) => (badge ? 'needs_papers' : 'none');

function newDraft(
  seller: UserRow,
  { officialImport = false, ...fields }: DraftFields,
  now: Date,
): Values {
  return {
    language: seller.language,
    ...fields,
    id: newId(),
    sellerId: seller.id,
    sellerType: 'business',
    draft: true,
    photoUrls: [],
    importStatus: requestFor(officialImport),
    createdAt: now,
    updatedAt: now,
  };
}

function rewritten(draft: ListingRow, changes: Partial<ListingFields>, now: Date): Values {
  const { serial, status, ...kept } = draft;
  const { officialImport = draft.importStatus !== 'none', photoUrls, ...fields } = changes;
  return {
    ...kept,
    ...fields,
    importStatus: requestFor(officialImport),
    version: draft.version + 1,
    editedVersion: draft.version + 1,
    contentVersion: draft.contentVersion + Number(changesContent(draft, fields)),
    updatedAt: now,
  };
}

const hasPapers = ({ importStatus }: ListingRow) =>
  importStatus !== 'none' && importStatus !== 'needs_papers';

/**
 * Writes drafts hundreds at a time: nothing but their seller can see them, so nothing else has to
 * follow. Photos and import papers are known elsewhere, so those take an ordinary edit each.
 */
export async function saveDrafts(
  tx: Transaction,
  seller: UserRow,
  changes: DraftChange[],
): Promise<ListingRow[]> {
  const saved = new Map<string, ListingRow>();
  const bulk: Values[] = [];
  const named: [string, Slot[]][] = [];

  for (const change of changes) {
    const { listing, fields, slots } = change;
    const values = change.listing
      ? rewritten(change.listing, fields, tx.now)
      : newDraft(seller, change.fields, tx.now);
    if (slots) named.push([values.id, slots]);
    if (listing && Object.keys(fields).length === 0) saved.set(listing.id, listing);
    else if (listing && hasPapers(listing))
      saved.set(
        listing.id,
        await editListing(tx, seller, listing, { ...fields, version: listing.version }),
      );
    else bulk.push(values);
  }

  for (const chunk of inChunks(bulk, 250)) {
    const rows = await tx.db
      .insert(listings)
      .values(chunk)
      .onConflictDoUpdate({ target: listings.id, set: fromNewRow })
      .returning();
    for (const row of rows) saved.set(row.id, row);
  }

  await saveSlots(tx, seller.id, named);
  for (const [id, slots] of named) {
    const [draft, photoUrls] = [saved.get(id), urlsIn(slots)];
    if (draft && String(photoUrls) !== String(draft.photoUrls))
      saved.set(id, await editListing(tx, seller, draft, { version: draft.version, photoUrls }));
  }
  return [...saved.values()].sort((a, b) => a.serial - b.serial);
}
