import { and, eq, not, sql } from 'drizzle-orm';
import { sessions, users } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import { addresses } from '../addresses/tables';
import { eraseFavourites } from '../favourites/favourites';
import { eraseImportPapers } from '../importBadges/departure';
import { changeListings } from '../listings/listings';
import { listings, listingsOf } from '../listings/tables';
import { wording } from '../locales';
import { erasePhotosOf } from '../media/photoUse';
import { media } from '../media/tables';
import { eraseMessagesOf } from '../messages/departure';
import { notices } from '../notifications/tables';
import { orders } from '../orders/tables';
import { refunds } from '../payments/tables';
import { settleDeparture } from '../payouts/departure';
import type { Transaction, Viewer } from '../platform/context';
import { refuse } from '../platform/errors';
import { queueMail } from '../platform/mail';
import { reports } from '../reports/tables';
import { eraseReviewTextOf } from '../reviews/departure';
import { clearHistory } from '../search/history';
import { sealIdentity } from '../sellers/departure';
import { erasePayerNames } from '../statements/departure';
import { findOpenOrders } from './openOrders';

/** Buyers' orders go on showing the photos of what they bought. */
async function eraseUnsoldPhotos({ db, now }: Transaction, sellerId: string) {
  // A holder's name ends in its id.
  const shownByOrders = sql`exists (select from unnest(${media.holders}) holder
    join ${listings} on ${listings.id} = right(holder, 36)::uuid where ${listings.everOrdered})`;
  await db
    .update(media)
    .set({ holders: [], eraseAt: now })
    .where(and(eq(media.ownerId, sellerId), eq(media.purpose, 'listing'), not(shownByOrders)));
}

async function eraseRecords({ db, now }: Transaction, userId: string) {
  await db
    .update(orders)
    .set({ addressSnapshot: null, payerName: null })
    .where(eq(orders.buyerId, userId));
  await db.update(refunds).set({ payerName: null }).where(eq(refunds.buyerId, userId));
  await db.update(reports).set({ note: null }).where(eq(reports.reporterId, userId));
  for (const table of [addresses, notices, sessions]) {
    await db.delete(table).where(eq(table.userId, userId));
  }
  await db
    .update(users)
    .set({
      email: null,
      displayName: 'Deleted account',
      avatarUrl: null,
      phone: null,
      spokenLanguages: [],
      role: 'user',
      disclosure: null,
      mutedTopics: [],
      deletedAt: now,
    })
    .where(eq(users.id, userId));
}

const erasers = [
  eraseImportPapers,
  eraseMessagesOf,
  eraseReviewTextOf,
  eraseFavourites,
  clearHistory,
  erasePayerNames,
  eraseUnsoldPhotos,
  eraseRecords,
];

async function requireNoOpenOrders(tx: Transaction, userId: string) {
  if ((await findOpenOrders(tx, userId)).length > 0) refuse('account_has_open_orders');
}

/** Erases who someone was, and leaves what others rely on: orders, ratings and the ledger. */
export async function eraseAccount(tx: Transaction, viewer: Viewer): Promise<void> {
  const user = await lockUser(tx, viewer.id);
  await requireNoOpenOrders(tx, user.id);
  // Removing the listings waits for any sale under way, which the second check then sees.
  await changeListings(tx, listingsOf(user.id), { deletedAt: tx.now });
  await requireNoOpenOrders(tx, user.id);

  const keepsEmail = await settleDeparture(tx, user);
  await sealIdentity(tx, user);
  for (const erase of erasers) await erase(tx, user.id);
  await erasePhotosOf(tx, user.id, ['avatar', 'identity', 'import', 'dispute']);
  const { subject, text, emailKept } = wording[user.language].account.farewell;
  const paragraphs = keepsEmail ? [text, emailKept] : [text];
  await queueMail(tx, { to: viewer.email, subject, text: paragraphs.join('\n\n') });
}
