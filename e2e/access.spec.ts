import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { button } from './support/selling';
import { withLargeText } from './tour/textSize';

const focusedInDialog = (page: Page) => page.getByRole('dialog').locator(':focus');

test('a sale is shipped from the keyboard, and its sheet keeps the focus and the typed text', async ({
  shop,
  open,
}) => {
  const { seller, order } = await shop.sale('paid');
  const page = await open(`/orders/${order.id}`, { as: seller });
  const ship = button(page, 'Ship');
  await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
  await ship.press('Enter');
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let presses = 0; presses < 10; presses++) {
      await page.keyboard.press(key);
      await expect(focusedInDialog(page)).toHaveCount(1);
    }
  }

  const carrier = page.getByRole('radio', { name: 'Sagawa Express' });
  await carrier.press('Space');
  await expect(carrier).toBeChecked();
  const number = page.getByRole('textbox');
  await number.fill('123');
  await page.getByRole('dialog').getByRole('button').last().press('Enter');
  await expect(number).toHaveAccessibleDescription(/not a tracking number/);

  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').press('Enter');
  await expect(number).toHaveValue('123');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(ship).toBeFocused();
});

test('a dialog whose field takes the focus gives it back', async ({ shop, open }) => {
  const page = await open('/settings/delete-account', { as: await shop.user() });
  await button(page, 'Delete my account').click();
  await expect(page.getByLabel('6-digit code')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Delete my account')).toBeFocused();
});

test('the browser’s text size doubles the text and leaves the margins', async ({ open }) => {
  const page = await open('/sign-in');
  const send = button(page, 'Send code');
  await withLargeText(page, async () => {
    await expect(send.getByText('Send code')).toHaveCSS('font-size', '30px');
    await expect(page.getByLabel('Email address')).toHaveCSS('font-size', '32px');
    await expect(send).toHaveCSS('padding-left', '20px');
  });
});
