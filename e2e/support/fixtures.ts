import type { Language, Session } from '@marketplace/contract';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startSandbox } from './sandbox';
import { Shop } from './Shop';

export interface OpenOptions extends BrowserContextOptions {
  /** Who is signed in. Left out, a guest. */
  as?: Session;
  /** By default the account's, or English. Null is a fresh install, which shows the picker. */
  language?: Language | null;
}

/** Opens the app at a link, on a device of its own. */
export type Open = (link: string, options?: OpenOptions) => Promise<Page>;

// Chromium itself logs a refused or unsent request, which the app then handles.
const BROWSER_NOTE =
  /^Failed to load resource: (the server responded with a status of 4|net::ERR_)/;

function watch(context: BrowserContext, origin: string, faults: string[]) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !BROWSER_NOTE.test(message.text())) {
      faults.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && url.origin !== origin) {
      faults.push(`Request to another host: ${url.href}`);
    }
  });
}

export const test = base.extend<{ open: Open }, { demoShop: boolean; shop: Shop }>({
  demoShop: [false, { scope: 'worker', option: true }],

  shop: [
    async ({ demoShop }, provide) => {
      const sandbox = await startSandbox({ demoShop });
      await provide(new Shop(sandbox.origin));
      await sandbox.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  open: async ({ browser, shop: { origin } }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await provide(async (link, { as, language = as?.user.language ?? 'en', ...device } = {}) => {
      const localStorage = [
        ...(language ? [{ name: 'language', value: language }] : []),
        ...(as
          ? [{ name: 'session', value: JSON.stringify({ token: as.token, user: as.user }) }]
          : []),
      ];
      const context = await browser.newContext({
        baseURL: origin,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...device,
      });
      contexts.push(context);
      watch(context, origin, faults);
      const page = await context.newPage();
      await page.goto(link);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
