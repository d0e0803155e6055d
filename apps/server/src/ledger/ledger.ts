import { sql } from 'drizzle-orm';
import type { Transaction } from '../platform/context';
import { prepared } from '../platform/database';
import { postings } from './tables';

export type Posting = Omit<typeof postings.$inferInsert, 'at'>;

const { placeholder } = sql;

const insertPosting = prepared((db) =>
  db.insert(postings).values({
    cause: placeholder('cause'),
    debit: placeholder('debit'),
    credit: placeholder('credit'),
    amountJpy: placeholder('amountJpy'),
    orderId: placeholder('orderId'),
    sellerId: placeholder('sellerId'),
    at: placeholder('at'),
  }),
);

/** Fails the transaction if the cause has posted before. */
export async function post(tx: Transaction, posting: Posting): Promise<void> {
  await insertPosting(tx, { orderId: null, sellerId: null, ...posting, at: tx.now });
}
