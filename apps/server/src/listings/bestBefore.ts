import { DAY, later, startOfJapanDay } from '@marketplace/contract';
import { defineNotice } from '../notifications/notices';
import { transact, type Transaction } from '../platform/context';
import { defineJob, scheduleAll, worker } from '../platform/jobs';
import { changeListing, lockListing } from './listings';
import type { ListingRow } from './tables';

type Food = Pick<ListingRow, 'foodFacts'>;

/** The best-before day itself is still good. */
const spoilsAt = ({ foodFacts }: Food) =>
  foodFacts?.bestBefore ? later(startOfJapanDay(foodFacts.bestBefore), DAY) : null;

export function isPastBestBefore(listing: Food, now: Date): boolean {
  const at = spoilsAt(listing);
  return at !== null && at <= now;
}

const bestBeforeJob = defineJob('listing.best_before');

export function watchBestBefore(tx: Transaction, rows: ListingRow[]): Promise<void> {
  const tasks = rows.flatMap((listing) => {
    const dueAt = spoilsAt(listing);
    return dueAt ? [{ key: listing.id, dueAt }] : [];
  });
  return scheduleAll(tx, bestBeforeJob, tasks);
}

const notifyPaused = defineNotice<{ title: string }>('listing.best_before_passed', 'listings', {
  vi: ({ title }) => [
    'Tin đăng đã tạm dừng',
    `“${title}” đã quá hạn sử dụng. Hãy cập nhật hạn của lô hàng mới để bán tiếp.`,
  ],
  ja: ({ title }) => [
    '出品を一時停止しました',
    `「${title}」の賞味期限が過ぎました。販売を再開するには、新しい在庫の賞味期限を入力してください。`,
  ],
  en: ({ title }) => [
    'Your listing is paused',
    `“${title}” is past its best-before date. Enter the date of fresh stock to sell it again.`,
  ],
});

export const bestBeforeWorker = worker(bestBeforeJob, (context, { key }) =>
  transact(context, async (tx) => {
    const listing = await lockListing(tx, key);
    if (listing.paused || listing.draft || listing.deletedAt || !isPastBestBefore(listing, tx.now))
      return;
    await changeListing(tx, key, { paused: true });
    await notifyPaused(tx, {
      userId: listing.sellerId,
      cause: `${key}:${listing.foodFacts?.bestBefore}`,
      link: `/listings/${key}`,
      params: { title: listing.title },
    });
  }),
);
