import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { Shop } from '../e2e/support/Shop';
import { startDatabase } from './support/deployment';
import { cleanUp, marketplace, temporaryFolder } from './support/processes';

afterAll(cleanUp);

test.each(readdirSync('releases'))('what release %s stored opens whole', async (version) => {
  const expected = JSON.parse(readFileSync(`releases/${version}/expected.json`, 'utf8'));
  const database = await startDatabase();
  const env = {
    PORT: '0',
    DATABASE_URL: database.url,
    PG_BIN: database.programs,
    DATA_DIR: temporaryFolder(),
  };
  expect(await marketplace(['restore', `releases/${version}/backup`], env).ended).toMatchObject({
    status: 0,
  });
  const shop = new Shop(await marketplace(['sandbox', '--empty'], env).origin());

  async function read(side, path) {
    const { token } = await shop.user('buyer', { email: expected.emails[side] });
    return fetch(shop.origin + path, { headers: { authorization: `Bearer ${token}` } });
  }

  for (const side of ['buyer', 'seller']) {
    for (const [path, answer] of Object.entries(expected[side])) {
      expect(await (await read(side, `/api${path}`)).json(), path).toMatchObject(answer);
    }
  }
  for (const [url, hash] of Object.entries(expected.photos)) {
    const bytes = Buffer.from(await (await read('buyer', url)).arrayBuffer());
    expect(createHash('sha256').update(bytes).digest('hex'), url).toBe(hash);
  }
  expect(await marketplace(['audit'], env).ended).toMatchObject({ status: 0 });
});
