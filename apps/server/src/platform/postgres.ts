import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Socket } from 'node:net';
import pg from 'pg';
import {
  type Database,
  databaseError,
  type Db,
  drizzleOptions,
  heardLater,
  migrationsFolder,
} from './database';

/** With the one for look-ups, a process has 20 connections. */
const POOL_SIZE = 19;
const PATIENCE = 10_000;
const MIGRATION_LOCK = 7_401_001;
const ALREADY_FAILED = '25P02';
const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;

// Named, so that it is gathered with the statement after it.
const BEGIN = { name: 'begin', text: 'begin' };

/** Sends all statements of one turn of the event loop together: a write costs more than a query. */
class GatheringSocket extends Socket {
  override cork() {
    if (this.writableCorked) return;
    super.cork();
    setImmediate(() => super.uncork());
  }

  override uncork() {}
}

/** One connection that is opened when needed, and again after it is lost or falls silent. */
function sharedConnection(config: pg.ClientConfig) {
  let current: { client: pg.Client; db: Db } | undefined;

  function open() {
    const client = new pg.Client({ ...config, query_timeout: PATIENCE });
    const forget = () => {
      if (current?.client === client) current = undefined;
    };
    client.on('error', forget).on('end', forget).connect().catch(forget);
    return { client, db: drizzle(client, drizzleOptions) };
  }

  return { db: () => (current ??= open()).db, close: () => current?.client.end() };
}

/** Connects and migrates. Processes that start together take turns. */
export async function openPostgres(url: string): Promise<Database> {
  const config: pg.ClientConfig = {
    connectionString: url,
    // Compiling a query costs more than any of ours takes to run.
    options: '-c jit=off',
    connectionTimeoutMillis: PATIENCE,
    pipeline: true,
    stream: () => new GatheringSocket(),
  };
  const pool = new pg.Pool({ ...config, max: POOL_SIZE });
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
  const underWay = new WeakMap<Db, Promise<unknown>[]>();

  async function commitOrThrow<T>(client: pg.PoolClient, db: Db, work: (db: Db) => Promise<T>) {
    const statements = [heardLater(client.query(BEGIN))];
    underWay.set(db, statements);
    const result = work(db).finally(() => underWay.delete(db));
    await result.catch(() => {});
    const errors = (await Promise.allSettled([...statements, result])).flatMap(
      (outcome): unknown[] => (outcome.status === 'rejected' ? [outcome.reason] : []),
    );
    // Whatever is sent after a failed statement only echoes it.
    if (errors.length > 0)
      throw errors.find((error) => databaseError(error).code !== ALREADY_FAILED) ?? errors[0];
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error('A failed statement was ignored in a transaction');
    return result;
  }

  async function transaction<T>(
    work: (db: Db) => Promise<T>,
    triesLeft = DEADLOCK_TRIES,
  ): Promise<T> {
    const client = await pool.connect();
    const db = instances.get(client) ?? drizzle(client, drizzleOptions);
    instances.set(client, db);
    let broken = false;
    try {
      return await commitOrThrow(client, db, work);
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      if (databaseError(error).code !== DEADLOCK || triesLeft === 1) throw error;
    } finally {
      client.release(broken);
    }
    return transaction(work, triesLeft - 1);
  }

  const shared = sharedConnection(config);
  return {
    db: drizzle(pool, drizzleOptions),
    lookUps: shared.db,
    transaction,
    underWay: (db) => underWay.get(db),
    close: async () => void (await Promise.all([pool.end(), shared.close()])),
  };
}
