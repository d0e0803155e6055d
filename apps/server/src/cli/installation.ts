import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { type App, createApp } from '../app';
import { configuredProviders } from '../payments/configuredProviders';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { SetupError } from '../platform/errors';
import { claimMode, firstFact, readFact } from '../platform/facts';
import { diskStore } from '../platform/fileStore';
import { createLog } from '../platform/log';
import { smtpMailer } from '../platform/mail';
import { openPostgres } from '../platform/postgres';
import { createVault } from '../platform/vault';
import { createSandbox, type Sandbox } from '../sandbox/sandbox';
import { commonSettings, productionSettings, readSettings, shopSettings } from './settings';

const embeddedFolder = (dataDir: string) => join(dataDir, 'database');

async function openDatabase(): Promise<Database> {
  const { DATABASE_URL, DATA_DIR } = readSettings(commonSettings);
  if (!DATABASE_URL) {
    const { openEmbeddedDatabase } = await import('../sandbox/embeddedDatabase');
    return openEmbeddedDatabase(embeddedFolder(DATA_DIR));
  }
  return openPostgres(DATABASE_URL).catch((error: Error) => {
    throw new SetupError(`The database at DATABASE_URL could not be opened: ${error.message}`);
  });
}

export async function openSandbox(database?: Database): Promise<Sandbox> {
  const { DATA_DIR, SANDBOX_KEY } = readSettings(commonSettings);
  return createSandbox({
    database: database ?? (await openDatabase()),
    files: diskStore(join(DATA_DIR, 'media')),
    log: createLog('warn'),
    key: SANDBOX_KEY,
  });
}

export async function openProduction(given?: Database): Promise<App> {
  const env = readSettings(productionSettings);
  const providers = await configuredProviders(process.env);
  const database = given ?? (await openDatabase());
  const { db } = database;
  await claimMode(db, 'production');
  const vault = createVault(env.SECRET_KEY);
  const fingerprint = vault.digest('fingerprint');
  if ((await firstFact(db, 'key_fingerprint', fingerprint)) !== fingerprint) {
    throw new SetupError('SECRET_KEY is not the key that this database was written with.');
  }
  const context: Context = {
    db,
    database,
    vault,
    providers,
    clock: { now: () => new Date() },
    files: diskStore(join(env.DATA_DIR, 'media')),
    mailer: smtpMailer(env.SMTP_URL, env.MAIL_FROM),
    settings: shopSettings(env),
    log: createLog('info'),
  };
  return createApp(context, { trustProxy: env.TRUST_PROXY });
}

/** Runs a command on the shop that the settings name, in the mode that its database records. */
export async function withInstallation(work: (context: Context) => Promise<void>): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = readSettings(commonSettings);
  if (!DATABASE_URL && !existsSync(embeddedFolder(DATA_DIR))) {
    throw new SetupError(`There is no shop in ${DATA_DIR}. Set DATABASE_URL or DATA_DIR.`);
  }
  const database = await openDatabase();
  const isSandbox = !DATABASE_URL || (await readFact(database.db, 'mode')) === 'sandbox';
  const app = await (isSandbox ? openSandbox(database) : openProduction(database));
  await work(app.context).finally(app.close);
}
