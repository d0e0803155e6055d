import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { migrationsFolder } from './database';

const migrations = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql.join(''));
const IN_FIRST_RELEASE = 2;

test('a departed seller who was still owed money in 0.1.0 can be written to afterwards', async () => {
  const db = await PGlite.create();
  onTestFinished(() => db.close());
  await db.exec(migrations.slice(0, IN_FIRST_RELEASE).join(';'));
  await db.exec(`
    insert into users (id, display_name, language, spoken_languages, created_at, deleted_at) values
      (gen_random_uuid(), 'gone', 'vi', '{}', '2026-01-01Z', '2026-02-01Z'),
      (gen_random_uuid(), 'here', 'vi', '{}', '2026-01-01Z', null);
    insert into payout_accounts (seller_id, account, contact)
      select id, 'sealed account', case when deleted_at is not null then 'sealed email' end from users`);

  await db.exec(migrations.slice(IN_FIRST_RELEASE).join(';'));

  const { rows } = await db.query(`
    select display_name, account, contact from users
    join payout_accounts on seller_id = id left join departed_contacts on user_id = id order by 1`);
  expect(rows).toEqual([
    { display_name: 'gone', account: 'sealed account', contact: 'sealed email' },
    { display_name: 'here', account: 'sealed account', contact: null },
  ]);
});
