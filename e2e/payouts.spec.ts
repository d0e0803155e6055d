import { DAY, orderCalls, payoutCalls } from '@marketplace/contract';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { expect, test, type Actor, type Shop } from './support';
import { button, field } from './support/selling';

const WIDE = { viewport: { width: 1280, height: 800 } };

/** Presses what asks for a fresh code, and enters the one that then arrives. */
async function withCode(shop: Shop, actor: Actor, page: Page, opener: string, confirm = 'Confirm') {
  const sent = page.waitForResponse('**/me/confirmation-code');
  await button(page, opener).click();
  await sent;
  await page.getByLabel('6-digit code').fill(await shop.code(actor.user.email));
  await page.getByRole('dialog').getByRole('button', { name: confirm }).click();
}

async function fillYucho(page: Page, holder: string) {
  await field(page, 'Code (記号)').fill('１４０３０');
  await field(page, 'Number (番号)').fill('12345671');
  await field(page, 'Holder’s name').fill(holder);
  await button(page, 'Check the details').click();
}

async function downloaded(page: Page, start: () => Promise<unknown>) {
  const download = page.waitForEvent('download');
  await start();
  return readFile(await (await download).path());
}

test('from a Yucho account to a payout, with one failure on the way', async ({ shop, open }) => {
  test.slow();
  const { seller } = await shop.sale('completed');
  await shop.sale('shipped', { seller });
  const operator = await shop.user('operator');

  const page = await open('/earnings', { as: seller });
  await expect(page.getByText('Add a payout account before the cut-off')).toBeVisible();
  await button(page, /Payout account/).click();
  await fillYucho(page, '阮 文 安');
  await expect(page.getByText('Kanji cannot be used')).toBeVisible();
  await fillYucho(page, 'ぐえん ゔぁん あん');
  await expect(page.getByText('四〇八 (408)')).toBeVisible();
  await expect(page.getByText('1234567', { exact: true })).toBeVisible();
  await expect(page.getByText('ｸﾞｴﾝ ｳﾞｱﾝ ｱﾝ', { exact: true })).toBeVisible();
  await withCode(shop, seller, page, 'Save this account');
  await expect(page.getByText('•••4567', { exact: true })).toBeVisible();

  await shop.advanceClock(7 * DAY);
  const desk = await open('/console/payouts', { as: operator, ...WIDE });
  const line = desk.getByRole('group', { name: seller.user.displayName });
  await expect(line).toContainText('Verified as Nguyễn Thị Lan');
  const exportFile = () =>
    downloaded(desk, () =>
      withCode(shop, operator, desk, 'Export bank file', 'Freeze and download'),
    );
  const file = await exportFile();
  expect(new TextDecoder('shift_jis').decode(file)).toMatch(/11234567ｸﾞｴﾝ ｳﾞｱﾝ ｱﾝ +0000001850/);

  await button(desk, 'Download again').click();
  await expect(desk.getByText('uploading it again pays everyone twice')).toBeVisible();
  expect(await downloaded(desk, () => withCode(shop, operator, desk, 'Continue'))).toEqual(file);

  await line.getByRole('button', { name: 'Failed…' }).click();
  await desk.getByRole('radio', { name: 'The holder’s name differs' }).click();
  await button(desk, 'Mark as failed').click();
  await expect(desk.getByText('1 failed')).toBeVisible();

  await page.goto('/earnings');
  await expect(page.getByText('Enter it exactly as your passbook spells it')).toBeVisible();
  await button(page, /Correct the account/).click();
  await fillYucho(page, 'Nguyễn Thị Lan');
  await withCode(shop, seller, page, 'Save this account');
  await expect(button(page, 'Change account')).toBeVisible();

  await shop.advanceClock(7 * DAY);
  await desk.goto('/console/payouts');
  expect((await exportFile()).toString('latin1')).toContain('NGUYEN THI LAN');
  await button(desk, 'Mark the rest as sent').click();
  await button(desk, 'Confirm').click();
  await expect(line.getByRole('button', { name: 'Bounced…' })).toBeVisible();

  expect(await seller.api(payoutCalls.earnings)).toMatchObject({ paidJpy: 1850 });
  await page.goto('/earnings');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(button(page, /Failed.*went back to your balance/)).toBeVisible();
  await button(page, /¥1,850.*Sent/).click();
  const statement = await downloaded(page, () => button(page, /^Download the statement/).click());
  expect(String(statement)).toMatch(/Total,+2000,150,1850/);
  await button(page, /Bình gốm Bát Tràng/).click();
  await expect(page).toHaveURL(/\/orders\//);
});

test('a konbini refund goes to a bank found by search, and Finance shows it waiting', async ({
  shop,
  open,
}) => {
  const [buyer, seller] = [await shop.user(), await shop.user('individual')];
  const operator = await shop.user('operator');
  await shop.sale('completed', { seller });
  const order = await shop.order(buyer, await shop.publish(seller), { paymentMethod: 'konbini' });
  await shop.pay(order);
  const params = { id: order.id };
  await seller.api(orderCalls.cancel, { params, body: {} });
  const refundLink = `/refunds/${(await buyer.api(orderCalls.get, { params })).refunds[0]?.id}`;

  const page = await open(refundLink, { as: buyer });
  await page.getByRole('tab', { name: 'Other bank' }).click();
  await button(page, 'Bank: Choose').click();
  await page.getByRole('searchbox').fill('mizuho');
  await page.getByRole('radio', { name: /^みずほ銀行/ }).click();
  await button(page, 'Branch: Choose').click();
  await page.getByRole('searchbox').fill('shinjuku');
  await expect(page.getByRole('radio').first()).toContainText('新宿');
  await page.getByRole('radio').first().click();
  await field(page, 'Account number').fill('0012345');
  await field(page, 'Holder’s name').fill('サトウ ハナコ');
  await button(page, 'Check the details').click();
  await withCode(shop, buyer, page, 'Save this account');
  await expect(page.getByText('On its way')).toBeVisible();

  const desk = await open('/console/finance', { as: operator, ...WIDE });
  const waiting = button(desk, new RegExp(`^Refund · ${buyer.user.displayName}`));
  await expect(waiting).toContainText('Waits for export');
  const bankJpy = async () => (await operator.api(payoutCalls.finance)).places[0]?.amountJpy ?? 0;
  const before = await bankJpy();
  await button(desk, 'Record a movement').click();
  await field(desk, 'Amount').fill('4,000');
  await field(desk, 'Note for the log').fill('January’s card sales');
  await button(desk, 'Save').click();
  await expect(desk.getByRole('dialog')).toBeHidden();
  expect(await bankJpy()).toBe(before + 4000);
  await waiting.click();
  await button(desk, 'Pause outgoing money').click();
  await field(desk, 'Reason').fill('Checking the books');
  await button(desk, 'Confirm').click();
  await expect(button(desk, 'Export bank file')).toBeDisabled();
  await desk.setViewportSize({ width: 390, height: 844 });
  await button(desk, 'Resume outgoing money').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Resume outgoing money' }).click();
  await withCode(shop, operator, desk, 'Export bank file', 'Freeze and download');
  const line = desk.getByRole('group', { name: buyer.user.displayName });
  await expect(line).toContainText('Awaiting result');
  await line.getByRole('button', { name: 'Mark sent' }).click();
  await expect(line.getByRole('button', { name: 'Bounced…' })).toBeVisible();
  await page.reload();
  await expect(page.getByText('The money has been sent')).toBeVisible();
});
