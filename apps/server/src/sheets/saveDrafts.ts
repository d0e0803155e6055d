import type { ListingFields } from '@marketplace/contract';
import { inArray, sql } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables';
import type { ListingChanges } from '../listings/listings';
import { changesContent, editListing } from '../listings/publishing';
import { type ListingRow, listings } from '../listings/tables';
import { newId } from '../platform/columns';
import type { Transaction } from '../platform/context';
import { inChunks } from '../platform/database';
import { columnNamed, insertRows } from '../platform/insertRows';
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

type StoredField = Exclude<keyof ListingFields, 'photoUrls' | 'officialImport'>;

/** Everything that a row may set, whether its draft is new or not. */
function contentOf({ listing, fields }: DraftChange, seller: UserRow, now: Date) {
  const merged = listing ? { ...listing, ...fields } : fields;
  const { title, category, condition, priceJpy, shippingFeeJpy, stock, shipFromPrefecture } =
    merged;
  const wantsBadge = fields.officialImport ?? listing?.importStatus === 'needs_papers';
  const version = (listing?.version ?? 0) + 1;
  return {
    title,
    category,
    condition,
    priceJpy,
    shippingFeeJpy,
    stock,
    shipFromPrefecture,
    description: merged.description ?? '',
    language: merged.language ?? seller.language,
    translations: merged.translations ?? {},
    foodFacts: merged.foodFacts ?? null,
    productCode: merged.productCode ?? null,
    importStatus: wantsBadge ? 'needs_papers' : 'none',
    version,
    editedVersion: version,
    contentVersion: listing ? listing.contentVersion + Number(changesContent(listing, fields)) : 1,
    updatedAt: now,
  } as const satisfies Record<StoredField, unknown> & ListingChanges;
}

async function writeTogether(
  { db, now }: Transaction,
  seller: UserRow,
  changes: (DraftChange & { id: string })[],
) {
  const contents = changes.map((change) => ({ id: change.id, ...contentOf(change, seller, now) }));
  const rewritten = Object.keys(contents[0] ?? {}).map(columnNamed);
  const asDraft = {
    sellerId: seller.id,
    sellerType: 'business',
    draft: true,
    createdAt: now,
  } as const;
  await insertRows(
    db,
    listings,
    contents.map((content) => ({ ...content, ...asDraft, photoUrls: [] })),
    sql`on conflict (id) do update set ${sql.join(
      rewritten.map((name) => sql`${name} = excluded.${name}`),
      sql`, `,
    )}`,
  );
  return db
    .select()
    .from(listings)
    .where(
      inArray(
        listings.id,
        changes.map(({ id }) => id),
      ),
    );
}

const hasPapers = ({ importStatus }: ListingRow) =>
  importStatus !== 'none' && importStatus !== 'needs_papers';

/**
 * Writes drafts hundreds at a time: only their seller sees them, so nothing else has to follow.
 * Photos and import papers are known elsewhere, so those take an ordinary edit each.
 */
export async function saveDrafts(
  tx: Transaction,
  seller: UserRow,
  rows: DraftChange[],
): Promise<ListingRow[]> {
  const changes = rows.map((change) => ({ ...change, id: change.listing?.id ?? newId() }));
  const saved = new Map<string, ListingRow>();
  const edit = async (draft: ListingRow, fields: Partial<ListingFields>) =>
    saved.set(
      draft.id,
      await editListing(tx, seller, draft, { ...fields, version: draft.version }),
    );

  for (const { listing, fields } of changes) {
    if (listing && Object.keys(fields).length === 0) saved.set(listing.id, listing);
    else if (listing && hasPapers(listing)) await edit(listing, fields);
  }
  for (const chunk of inChunks(changes.filter(({ id }) => !saved.has(id)))) {
    for (const draft of await writeTogether(tx, seller, chunk)) saved.set(draft.id, draft);
  }

  const named = changes.flatMap(({ id, slots }) => (slots ? [{ id, slots }] : []));
  await saveSlots(tx, seller.id, named);
  for (const { id, slots } of named) {
    const [draft, photoUrls] = [saved.get(id), urlsIn(slots)];
    if (draft && String(photoUrls) !== String(draft.photoUrls)) await edit(draft, { photoUrls });
  }
  return changes.flatMap(({ id }) => saved.get(id) ?? []);
}
