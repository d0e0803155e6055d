import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {
  type Database,
  databaseError,
  type Db,
  drizzleOptions,
  migrationsFolder,
} from './database';

const POOL_SIZE = 20;
const MIGRATION_LOCK = 7_401_001;
const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;

/** Connects and migrates. Processes that start together take turns. */
export async function openPostgres(url: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    // Compiling a query costs more than any of ours takes to run.
    options: '-c jit=off',
    connectionTimeoutMillis: 10_000,
  });
  // A lost connection fails the query that uses it, and the pool then replaces it.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const migrator = await pool.connect();
  try {
    await migrator.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(migrator, drizzleOptions), { migrationsFolder });
  } finally {
    migrator.release(true);
  }

  // One Drizzle instance for each connection lets transactions reuse prepared statements.
  const instances = new WeakMap<pg.PoolClient, Db>();

  async function transaction<T>(
    work: (db: Db) => Promise<T>,
    triesLeft = DEADLOCK_TRIES,
  ): Promise<T> {
    const client = await pool.connect();
    const db = instances.get(client) ?? drizzle(client, drizzleOptions);
    instances.set(client, db);
    let broken = false;
    try {
      await client.query('begin');
      const result = await work(db);
      const { command } = await client.query('commit');
      if (command !== 'COMMIT') throw new Error('A failed statement was ignored in a transaction');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      if (databaseError(error).code !== DEADLOCK || triesLeft === 1) throw error;
    } finally {
      client.release(broken);
    }
    return transaction(work, triesLeft - 1);
  }

  return { db: drizzle(pool, drizzleOptions), transaction, close: () => pool.end() };
}
