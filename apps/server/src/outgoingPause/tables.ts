import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../platform/columns';

/** Has its one row only while outgoing money is paused. */
export const outgoingPause = pgTable('outgoing_pause', {
  paused: boolean().primaryKey().default(true),
  reason: text().notNull(),
  since: moment().notNull(),
});
