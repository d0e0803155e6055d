import {
  DAY,
  HOUR,
  japanDay,
  languages,
  type Order,
  sandboxCalls,
  statementCalls,
} from '@marketplace/contract';
import type { Page } from '@playwright/test';
import { randomInt } from 'node:crypto';
import { expect, test } from './support';
import type { Shop } from './support/Shop';

const WIDE = { width: 1280, height: 800 };

async function statementOf(shop: Shop, ...credits: [payer: string, amount: number | string][]) {
  const day = japanDay(new Date((await shop.api(sandboxCalls.clock)).now));
  const rows = credits.map(
    ([payer, amount]) => `${day},振込 ${payer},${amount},,${randomInt(1e7)}`,
  );
  const buffer = Buffer.from(['日付,摘要,入金金額,出金金額,残高', ...rows].join('\r\n'));
  return { name: `meisai-${randomInt(1e6)}.csv`, mimeType: 'text/csv', buffer };
}

async function upload(page: Page, file: Awaited<ReturnType<typeof statementOf>> | string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a statement' }).click();
  await (await chooser).setFiles(file);
}

async function transferOrder(shop: Shop) {
  const buyer = await shop.user('buyer');
  const listing = await shop.publish(await shop.user('individual'));
  const order = await shop.order(buyer, listing, { paymentMethod: 'bank_transfer', quantity: 2 });
  return { buyer, order };
}

const payerOf = (order: Order) => `${order.payment?.referenceCode} ｸﾞｴﾝ ﾊﾞﾝ ｱﾝ`;

test('a buyer transfers too little, then makes it up', async ({ shop, open }) => {
  const { buyer, order } = await transferOrder(shop);
  const desk = await open('/console/statements', { as: await shop.user('operator') });
  await upload(desk, await statementOf(shop, [payerOf(order), 3060]));
  await expect(desk.getByText('1 matched, 0 unmatched, 0 already imported.')).toBeVisible();

  const page = await open(`/orders/${order.id}`, { as: buyer });
  await expect(page.getByText('¥440').first()).toBeVisible();

  const rest = await statementOf(shop, [payerOf(order), 440]);
  await upload(desk, rest);
  await expect(desk.getByText('Read 1 credit of ¥440')).toBeVisible();
  await upload(desk, rest);
  await expect(desk.getByText('0 matched, 0 unmatched, 1 already imported.')).toBeVisible();
  await desk.getByRole('button', { name: `See the lines: ${rest.name}` }).click();
  await expect(desk.getByText('Paid in full')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Paid', { exact: true }).first()).toBeVisible();
});

test('a credit with a mistyped reference is assigned from suspense', async ({ shop, open }) => {
  const { buyer, order } = await transferOrder(shop);
  const desk = await open('/console/statements', { as: await shop.user('operator') });
  await upload(desk, await statementOf(shop, [payerOf(order).slice(1), 3500]));
  await expect(desk.getByText('0 matched, 1 unmatched, 0 already imported.')).toBeVisible();

  await desk.getByRole('button', { name: /^Suspense/ }).click();
  await desk.getByRole('button', { name: 'Find the order' }).last().click();
  const likeliest = desk.getByRole('radio').first();
  await expect(likeliest).toContainText(`Order ${order.number}`);
  await expect(likeliest).toContainText('Similar reference');
  await likeliest.click();
  await desk.getByRole('button', { name: 'Assign to this order' }).click();
  await expect(desk.getByText('Paid in full')).toBeVisible();

  const page = await open(`/orders/${order.id}`, { as: buyer });
  await expect(page.getByText('Paid', { exact: true }).first()).toBeVisible();
});

test('an unreadable file is refused by row, and the sample imports and is undone', async ({
  shop,
  open,
}) => {
  await transferOrder(shop);
  const desk = await open('/console/statements', { as: await shop.user('operator') });
  await upload(desk, await statementOf(shop, ['ﾚ', 100], ['ﾚ', '35.5']));
  await expect(desk.getByText('Row 3: “35.5” is not an amount in yen.')).toBeVisible();

  const download = desk.waitForEvent('download');
  await desk.getByRole('button', { name: 'Download a sample statement' }).click();
  const sample = test.info().outputPath('sample.csv');
  await (await download).saveAs(sample);
  await upload(desk, sample);
  await expect(desk.getByText(/^[1-9]\d* matched, 1 unmatched/)).toBeVisible();
  await expect(desk.getByText('sample.csv')).toBeVisible();

  await desk.getByRole('button', { name: 'Undo: sample.csv' }).click();
  const dialog = desk.getByRole('dialog');
  await expect(dialog).toContainText('sample.csv');
  await dialog.getByLabel('Reason').fill('Only a trial');
  await dialog.getByRole('button', { name: 'Undo' }).click();
  await expect(desk.getByText('Undone')).toBeVisible();
  await expect(desk.getByText(/matched, 1 unmatched/)).toBeHidden();
});

test('a chargeback is recorded, and the marketplace bears it', async ({ shop, open }) => {
  const { order } = await shop.sale('completed');
  const desk = await open('/console/reversals', { as: await shop.user('operator') });
  await desk.getByRole('button', { name: 'Record a chargeback' }).click();
  await desk.getByLabel('Order number').fill(String(order.number));
  await desk.getByLabel('Amount taken back').fill('2,000');
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByText('¥1,850')).toBeVisible();

  await desk.getByRole('button', { name: 'Decide who bears it' }).click();
  await desk.getByRole('radio', { name: /^The marketplace bears it/ }).click();
  await desk.getByLabel('Reason').fill('A stolen card; the seller shipped in good faith.');
  await desk.getByRole('button', { name: 'Confirm' }).click();
  await expect(desk.getByText('No reversal is waiting')).toBeVisible();
  await desk.getByRole('tab', { name: 'Decided' }).click();
  await expect(desk.getByText('A stolen card')).toBeVisible();
});

test('the three screens show their cases in each language, narrow and wide', async ({
  shop,
  open,
}) => {
  const operator = await shop.user('operator');
  const { order: sold } = await shop.sale('shipped');
  await operator.api(statementCalls.recordChargeback, {
    body: { orderNumber: sold.number, amountJpy: sold.totalJpy },
  });
  const { order } = await transferOrder(shop);
  await operator.api(statementCalls.upload, {
    file: await statementOf(
      shop,
      [payerOf(order), 1000],
      ['ｶ)ﾍﾞﾄﾅﾑｼﾖｸﾋﾝ', 128_000],
      ['ﾚ ﾃｲ', 2500],
    ),
  });
  await shop.advanceClock(4 * DAY + HOUR);

  const cases = { statements: /131[,.]500/, suspense: /128[,.]000/, reversals: /1[,.]850/ };
  for (const language of languages) {
    for (const [name, amount] of Object.entries(cases)) {
      const desk = await open(`/console/${name}`, {
        as: await shop.user('operator', { language }),
        language,
      });
      await expect(desk.getByText(amount).first()).toBeVisible();
      await desk.setViewportSize(WIDE);
      await expect(desk.getByText(amount).first()).toBeInViewport();
      await desk.close();
    }
  }
});
