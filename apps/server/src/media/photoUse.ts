import { later, type MediaPurpose } from '@marketplace/contract';
import { and, eq, gt, inArray, isNull, or, sql } from 'drizzle-orm';
import type { Transaction } from '../platform/context';
import { refuseField } from '../platform/errors';
import { schedule } from '../platform/jobs';
import { photoIdOf, photoSweeper, UNUSED_PHOTO_LIFE } from './photoFiles';
import { media } from './tables';

interface Use {
  /** The record that uses the photos, such as `listing:<id>`. */
  holder: string;
  /** The request field to blame for a photo that cannot be used. */
  field: string;
  ownerId: string;
  purpose: MediaPurpose;
  urls: readonly string[];
  /** Others who may see a private photo from now on. */
  viewerIds?: string[];
}

const idsOf = (urls: readonly string[]) => urls.flatMap((url) => photoIdOf(url) ?? []);

/** Keeps photos for a record, refusing any but its author's own of the right purpose. Answers their thumbhashes. */
export async function attachPhotos(tx: Transaction, use: Use): Promise<(string | null)[]> {
  if (use.urls.length === 0) return [];
  const rows = await tx.db
    .update(media)
    .set({
      holders: sql`array_append(array_remove(${media.holders}, ${use.holder}), ${use.holder})`,
      viewerIds:
        use.viewerIds &&
        sql`${media.viewerIds} || ${sql.param(use.viewerIds, media.viewerIds)}::uuid[]`,
      eraseAt: null,
    })
    .where(
      and(
        inArray(media.id, idsOf(use.urls)),
        eq(media.ownerId, use.ownerId),
        eq(media.purpose, use.purpose),
        or(isNull(media.eraseAt), gt(media.eraseAt, tx.now)),
      ),
    )
    .returning({ id: media.id, thumbhash: media.thumbhash });
  const thumbhashes = new Map<string | undefined, string | null>(
    rows.map(({ id, thumbhash }) => [id, thumbhash]),
  );
  const unusable = use.urls.filter((url) => !thumbhashes.has(photoIdOf(url)));
  if (unusable.length > 0) refuseField(use.field, 'photo_not_usable', { urls: unusable });
  return use.urls.map((url) => thumbhashes.get(photoIdOf(url)) ?? null);
}

/** Says that a record no longer uses these photos. Those that no other uses are erased in time. */
export async function releasePhotos(
  tx: Transaction,
  holder: string,
  urls: readonly string[],
): Promise<void> {
  if (urls.length === 0) return;
  const others = sql`array_remove(${media.holders}, ${holder})`;
  const eraseAt = later(tx.now, UNUSED_PHOTO_LIFE).toISOString();
  await tx.db
    .update(media)
    .set({
      holders: others,
      eraseAt: sql`case when ${others} = '{}' then ${eraseAt}::timestamptz end`,
    })
    .where(and(inArray(media.id, idsOf(urls)), isNull(media.eraseAt)));
}

/** Stops serving a user's photos of these purposes at once, and erases their files. */
export async function erasePhotosOf(
  tx: Transaction,
  ownerId: string,
  purposes: MediaPurpose[],
): Promise<void> {
  await tx.db
    .update(media)
    .set({ holders: [], eraseAt: tx.now })
    .where(and(eq(media.ownerId, ownerId), inArray(media.purpose, purposes)));
  await schedule(tx, photoSweeper.job, { key: '', dueAt: tx.now });
}
