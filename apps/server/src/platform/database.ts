import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import { fileURLToPath } from 'node:url';

export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  transaction<T>(work: (db: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export const drizzleOptions = { casing: 'snake_case' } as const;

export const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

/** The one row that an insert, an update by key or a count must give. */
export function only<T>([row]: T[]): T {
  if (row === undefined) throw new Error('A query gave no row where one must exist');
  return row;
}

interface Executable<T> {
  execute(values?: Record<string, unknown>): Promise<T>;
}

let statementCount = 0;

/** Builds and plans a hot query once for each connection. Its values are `sql.placeholder`s. */
export function prepared<T>(build: (db: Db) => { prepare(name: string): Executable<T> }) {
  const name = `statement_${++statementCount}`;
  const statements = new WeakMap<Db, Executable<T>>();
  return ({ db }: { db: Db }, values?: Record<string, unknown>): Promise<T> => {
    let statement = statements.get(db);
    if (!statement) statements.set(db, (statement = build(db).prepare(name)));
    return statement.execute(values);
  };
}

/** The driver's own error, which Drizzle wraps. */
export function databaseError(error: unknown): { code?: unknown; constraint?: unknown } {
  const cause = error instanceof Error ? (error.cause ?? error) : null;
  return typeof cause === 'object' && cause !== null ? cause : {};
}

/** Splits rows so that one statement stays under PostgreSQL's 65,535 parameters. */
export function* inChunks<T>(items: readonly T[], size = 500): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
