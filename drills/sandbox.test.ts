import { payoutCalls, sandboxCalls, searchCalls } from '@marketplace/contract';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createApi } from '../e2e/support/api';
import { cleanUp, eventually, marketplace, temporaryFolder } from './support/processes';
import { download } from './support/trade';

afterAll(cleanUp);

const settings = () => ({ PORT: '0', DATA_DIR: temporaryFolder() });

const listingsAt = async (origin) =>
  (await createApi(origin)(searchCalls.listings, { query: { limit: 100 } })).items;

test('a first start killed at two stages ends in a whole shop, which a second process may not open', async () => {
  const env = settings();
  const has = (name) =>
    existsSync(join(env.DATA_DIR, name)) && readdirSync(join(env.DATA_DIR, name)).length > 3;
  for (const stage of ['database.new', 'media']) {
    const doomed = marketplace(['sandbox'], env);
    await eventually(stage, () => has(stage) || has('media'));
    expect((await doomed.stop('SIGKILL')).output).not.toContain('Open ');
  }

  const first = marketplace(['sandbox'], env);
  const listings = await listingsAt(await first.origin());
  expect(listings.length).toBeGreaterThanOrEqual(60);
  expect(await marketplace(['sandbox'], env).ended).toMatchObject({
    status: 1,
    output: expect.stringContaining('Stop it first'),
  });

  expect((await first.stop('SIGTERM')).status).toBe(0);
  expect(await marketplace(['audit'], env).ended).toMatchObject({ status: 0 });

  const [backup, copy] = [join(temporaryFolder(), 'backup'), settings()];
  expect(await marketplace(['backup', backup], env).ended).toMatchObject({ status: 0 });
  expect(await marketplace(['restore', backup], copy).ended).toMatchObject({ status: 0 });
  const [again, restored] = await Promise.all(
    [env, copy].map((env) => marketplace(['sandbox'], env).origin()),
  );
  for (const origin of [again, restored]) {
    expect(await listingsAt(origin)).toEqual(listings);
    expect((await download(createApi(origin), listings[0].photoUrls[0])).length).toBeGreaterThan(0);
  }
  const { token } = await createApi(restored)(sandboxCalls.user, {
    body: { email: 'staff@example.test', role: 'operator' },
  });
  expect((await createApi(restored, token)(payoutCalls.outgoing)).pause).not.toBeNull();
});
