import { listingLimits, numberedPhoto, photoKey } from '@marketplace/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables';
import { editListing } from '../listings/publishing';
import { type ListingRow, listings } from '../listings/tables';
import { photoIdOf } from '../media/photoFiles';
import type { Context, Transaction } from '../platform/context';
import { inChunks } from '../platform/database';
import { insertRows } from '../platform/insertRows';
import { type NamedPhoto, namedPhotos } from './tables';

export type Slot = Pick<NamedPhoto, 'name' | 'url'>;

export const draftsOf = (sellerId: string) =>
  and(eq(listings.sellerId, sellerId), eq(listings.status, 'draft'));

export const urlsIn = (slots: Slot[]): string[] => [
  ...new Set(slots.flatMap(({ url }) => url ?? [])),
];

export async function slotsOf(
  { db }: Context,
  listingIds: string[],
): Promise<Map<string, NamedPhoto[]>> {
  const slots = new Map<string, NamedPhoto[]>();
  const rows = await db
    .select()
    .from(namedPhotos)
    .where(sql`${namedPhotos.listingId} = any(${sql.param(listingIds)})`)
    .orderBy(namedPhotos.position);
  for (const row of rows) slots.set(row.listingId, [...(slots.get(row.listingId) ?? []), row]);
  return slots;
}

export async function saveSlots(
  { db }: Transaction,
  sellerId: string,
  slots: { id: string; slots: Slot[] }[],
): Promise<void> {
  for (const chunk of inChunks(slots)) {
    const rows = chunk.flatMap(({ id: listingId, slots: named }) =>
      named.map(({ name, url }, position) => ({
        listingId,
        position,
        sellerId,
        name,
        key: photoKey(name),
        url,
      })),
    );
    await db.delete(namedPhotos).where(
      inArray(
        namedPhotos.listingId,
        chunk.map(({ id }) => id),
      ),
    );
    await insertRows(db, namedPhotos, rows);
  }
}

/** A name keeps its photo only until the seller removes that photo in the app. */
const stillShown = (listing: ListingRow | undefined, url?: string | null) =>
  url && listing?.photoUrls.includes(url) ? url : null;

/**
 * What a Photos cell asks for: file names, or the addresses that an export wrote. It is `undefined`
 * if the cell is as it was last time, so that uploading an old sheet leaves later work alone.
 */
export function slotsFor(
  names: string[],
  known: NamedPhoto[],
  listing?: ListingRow,
): Slot[] | undefined {
  if (names.map(photoKey).join('/') === known.map(({ key }) => key).join('/')) return undefined;
  return names.map((name) => ({
    name,
    url: photoIdOf(name)
      ? name
      : stillShown(listing, known.find(({ key }) => key === photoKey(name))?.url),
  }));
}

/** The seller's own file names, as long as they still describe the listing. */
export const photoCell = (listing: ListingRow, known: Slot[] = []): string[] =>
  String(urlsIn(known)) === String(listing.photoUrls)
    ? known.map(({ name }) => name)
    : listing.photoUrls;

const draftsAskingFor = (tx: Transaction, sellerId: string, key: string) =>
  tx.db
    .select({ draft: listings, name: namedPhotos.name, attached: namedPhotos.url })
    .from(namedPhotos)
    .innerJoin(listings, eq(listings.id, namedPhotos.listingId))
    .where(
      and(
        eq(namedPhotos.sellerId, sellerId),
        eq(namedPhotos.key, key),
        eq(listings.status, 'draft'),
      ),
    )
    .for('no key update', { of: listings });

const numberOf = ({ name }: Slot) => numberedPhoto(name)?.number ?? 0;

/** Makes a place for a numbered photo in the draft whose photo is named after its product code. */
async function askForNumbered(tx: Transaction, sellerId: string, name: string) {
  const codeKey = numberedPhoto(name)?.key;
  if (!codeKey) return;
  const asking = await draftsAskingFor(tx, sellerId, codeKey);
  const { draft } = asking.find((slot) => slot.name === slot.draft.productCode) ?? {};
  if (!draft) return;
  const [cover, ...others] = (await slotsOf(tx, [draft.id])).get(draft.id) ?? [];
  const numbered = [...others, { name, url: null }].sort((a, b) => numberOf(a) - numberOf(b));
  if (cover && numbered.length < listingLimits.photos)
    await saveSlots(tx, sellerId, [{ id: draft.id, slots: [cover, ...numbered] }]);
}

/** Answers whether any draft asks for the name. A name that all its drafts have is given the new photo. */
export async function attachNamedPhoto(
  tx: Transaction,
  seller: UserRow,
  name: string,
  url: string,
): Promise<boolean> {
  const key = photoKey(name);
  let asking = await draftsAskingFor(tx, seller.id, key);
  if (asking.length === 0) {
    await askForNumbered(tx, seller.id, name);
    asking = await draftsAskingFor(tx, seller.id, key);
  }
  const waiting = asking.filter(({ draft, attached }) => !stillShown(draft, attached));
  const drafts = new Map(
    (waiting.length > 0 ? waiting : asking).map(({ draft }) => [draft.id, draft]),
  );
  const slots = await slotsOf(tx, [...drafts.keys()]);

  for (const draft of drafts.values()) {
    const before = slots.get(draft.id) ?? [];
    const after = before.map((slot) => ({
      ...slot,
      url: slot.key === key ? url : stillShown(draft, slot.url),
    }));
    const addedInApp = draft.photoUrls.filter((photo) => !urlsIn(before).includes(photo));
    const photoUrls = [...new Set([...urlsIn(after), ...addedInApp])].slice(
      0,
      listingLimits.photos,
    );
    await editListing(tx, seller, draft, { version: draft.version, photoUrls });
    await saveSlots(tx, seller.id, [{ id: draft.id, slots: after }]);
  }
  return asking.length > 0;
}
