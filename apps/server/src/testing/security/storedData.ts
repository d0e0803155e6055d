import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';

/** Every row of every table as text, by table. */
export async function dumpDatabase({ db }: Context, except: string[], digested = false) {
  const tables = await db
    .select({ name: sql<string>`tablename` })
    .from(sql`pg_tables`)
    .where(sql`schemaname = 'public'`);
  const selects = tables
    .filter(({ name }) => !except.includes(name))
    .map(({ name }) => {
      const content = digested
        ? sql`sum(hashtext(r::text))::text`
        : sql`string_agg(r::text, chr(10))`;
      return sql`select ${name}::text as name, ${content} as content from ${sql.identifier(name)} r`;
    });
  const rows = await db
    .select({ name: sql<string>`name`, content: sql<string>`coalesce(content, '')` })
    .from(sql`(${sql.join(selects, sql` union all `)}) as dump`);
  return Object.fromEntries(rows.map(({ name, content }) => [name, content]));
}

/** What a refusal must leave as it was. Tries at codes and rate counts are meant to move. */
export const fingerprint = (context: Context) =>
  dumpDatabase(context, ['rate_counts', 'email_codes'], true);
