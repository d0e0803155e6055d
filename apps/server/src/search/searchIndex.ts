import { inArray } from 'drizzle-orm';
import type { Transaction } from '../platform/context';
import { inChunks } from '../platform/database';
import { searchIndex } from './tables';

interface Indexable {
  serial: number;
  status: string;
  title: string;
  description: string;
}

export async function indexListings({ db }: Transaction, listings: Indexable[]): Promise<void> {
  for (const chunk of inChunks(listings)) {
    await db.delete(searchIndex).where(
      inArray(
        searchIndex.serial,
        chunk.map(({ serial }) => serial),
      ),
    );
    const rows = chunk
      .filter(({ status }) => status === 'active')
      .map(({ serial, title, description }) => ({
        serial,
        text: `${title} ${description}`.toLowerCase(),
      }));
    if (rows.length > 0) await db.insert(searchIndex).values(rows);
  }
}
