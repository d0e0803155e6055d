import { bigint, pgTable, text } from 'drizzle-orm/pg-core';

/** One row for each listing on sale. */
export const searchIndex = pgTable('search_index', {
  serial: bigint({ mode: 'number' }).primaryKey(),
  text: text().notNull(),
});
