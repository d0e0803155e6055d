import { AxeBuilder } from '@axe-core/playwright';
import {
  demoEmail,
  type DemoRole,
  demoRoles,
  disputeCalls,
  languages,
  orderCalls,
  reportCalls,
  searchCalls,
  sellerCalls,
} from '@marketplace/contract';
import type { Page } from '@playwright/test';
import { type Actor, expect, screenshot, type Shop, test } from './support';

test.use({ demoShop: true });

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const LAPTOP = { width: 1280, height: 800 };

/** Each stop's name, for its screenshots, and its link. */
type Stops = Record<string, string>;

const plain = (links: string): Stops =>
  Object.fromEntries(links.split(' ').map((link) => [link.replaceAll('/', '-'), `/${link}`]));

async function orderStops({ api }: Actor, role: 'buyer' | 'seller'): Promise<Stops> {
  const { items } = await api(orderCalls.list, { query: { role } });
  return Object.fromEntries(items.map(({ status, id }) => [`order-${status}`, `/orders/${id}`]));
}

const tours: Record<DemoRole, (actor: Actor, shop: Shop) => Promise<Stops>> = {
  async buyer(buyer, shop) {
    const [listing] = (
      await shop.api(searchCalls.listings, { query: { q: 'coffee', officialImport: true } })
    ).items;
    const [order] = (await buyer.api(orderCalls.list)).items;
    return {
      home: '/',
      results: '/search?q=コーヒー',
      listing: `/listings/${listing?.id}`,
      ask: `/listings/${listing?.id}/ask`,
      report: `/listings/${listing?.id}/report`,
      seller: `/sellers/${listing?.sellerId}`,
      checkout: `/checkout/${listing?.id}`,
      'open-dispute': `/orders/${order?.id}/dispute`,
      review: `/orders/${order?.id}/review`,
      ...(await orderStops(buyer, 'buyer')),
      ...plain(
        'search categories/fashion favourites orders messages addresses addresses/edit verification account profile settings notifications settings/delete-account help/protection help/fees help/prohibited help/terms sandbox',
      ),
    };
  },

  individual: async (seller) => ({
    ...plain('sell my-listings earnings payout-account'),
    ...(await orderStops(seller, 'seller')),
  }),

  business: async () => plain('my-listings listing-sheet import-papers disclosure verification'),

  async operator({ api }) {
    const verifications = (await api(sellerCalls.queue)).items;
    const [report] = (await api(reportCalls.queue)).items;
    const [dispute] = (await api(disputeCalls.queue)).items;
    const pages =
      'verifications reports disputes statements suspense reversals payouts finance lookup log glossary';
    return {
      ...plain(`console ${pages.replace(/\w+/g, 'console/$&')}`),
      'case-identity': `/console/verifications/${verifications.find(({ kind }) => kind !== 'import')?.id}`,
      'case-import': `/console/import-papers/${verifications.find(({ kind }) => kind === 'import')?.id}`,
      'case-report': `/console/reports/${report?.id}`,
      'case-dispute': `/disputes/${dispute?.id}`,
    };
  },
};

async function inspect(page: Page, name: string) {
  await expect(page.getByRole('main')).toContainText(/\S/);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect
    .soft(page.getByRole('button', { name: /^(Retry|Thử lại|再試行)$/ }), name)
    .toHaveCount(0);
  expect
    .soft(await page.locator('body').innerText(), name)
    .not.toMatch(/\b[a-z]+\.[a-z]+[A-Z.]\w+|{{|undefined|NaN/);
  // Text that is still fading in has too little contrast.
  await page.waitForTimeout(300);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect.soft(serious.map(({ id, nodes }) => `${name}: ${id} ${nodes[0]?.html}`)).toEqual([]);
}

const picturing = process.env.SCREENSHOTS === '1';

// Vietnamese has the longest strings, so it stands for all three when no pictures are wanted.
for (const language of picturing ? languages : (['vi'] as const)) {
  for (const role of demoRoles) {
    test(`the ${role}'s screens open in ${language}, with no raw key or serious fault of access`, async ({
      shop,
      open,
    }) => {
      test.slow();
      const actor = await shop.user(role, { email: demoEmail(role), language });
      const page = await open('/', { as: actor });
      const sizes = picturing ? [SMALL_PHONE, ...(role === 'buyer' ? [] : [LAPTOP]), PHONE] : [];
      for (const [name, link] of Object.entries(await tours[role](actor, shop))) {
        await page.goto(link);
        await inspect(page, name);
        for (const size of sizes) {
          await page.setViewportSize(size);
          await screenshot(page, `tour/${language}/${size.width}/${role}-${name}`);
        }
      }
    });
  }
}
