import { searchCalls } from '@marketplace/contract';
import type { Page } from '@playwright/test';
import { expect, test, type Actor } from './support';

const recent = (page: Page) =>
  page.getByRole('list', { name: 'Recent searches' }).getByRole('listitem');
const onServer = (user: Actor) =>
  expect.poll(async () => (await user.api(searchCalls.history)).items.map(({ query }) => query));

/** Submits each search, then returns to the field, under which the recent ones show. */
async function search(page: Page, ...texts: string[]) {
  const field = page.getByRole('searchbox');
  for (const text of texts) {
    await field.fill(text);
    await field.press('Enter');
    await expect(page.getByRole('tab', { name: 'Newest' })).toBeVisible();
  }
  await field.click();
}

test('Acceptance 10, Search history: after searching for "cà phê" and clearing, the recent list is empty after a restart', async ({
  shop,
  open,
}) => {
  const user = await shop.user();
  const page = await open('/search', { as: user });
  await search(page, 'cà phê');
  await onServer(user).toEqual(['cà phê']);
  await page.reload();
  await expect(recent(page)).toContainText(['cà phê']);

  await page.getByRole('button', { name: 'Clear all' }).click();
  await page.reload();
  await expect(page.getByText('No recent searches')).toBeVisible();
  await onServer(user).toEqual([]);
  await expect(recent(page)).toHaveCount(0);
});

test("a guest's searches stay on the device, once each, until deleted", async ({ open }) => {
  const page = await open('/search');
  await search(page, 'trà sen', 'áo dài', 'Trà sen');
  await expect(recent(page)).toContainText(['Trà sen', 'áo dài']);
  await page.getByRole('button', { name: 'Delete search: Trà sen' }).click();
  await page.reload();
  await expect(recent(page)).toHaveCount(1);
  await expect(recent(page)).toContainText(['áo dài']);
});

test('a clear made offline reaches the server, and another device brings nothing back', async ({
  shop,
  open,
}) => {
  const user = await shop.user();
  const phone = await open('/search', { as: user });
  await search(phone, 'nước mắm');
  await onServer(user).toEqual(['nước mắm']);
  const tablet = await open('/search', { as: user });
  await expect(recent(tablet)).toContainText(['nước mắm']);

  await phone.context().setOffline(true);
  await phone.getByRole('button', { name: 'Clear all' }).click();
  await expect(phone.getByText('No recent searches')).toBeVisible();
  await phone.getByRole('tab', { name: 'Home' }).click();
  await onServer(user).toEqual(['nước mắm']);

  await phone.context().setOffline(false);
  await onServer(user).toEqual([]);
  await tablet.reload();
  await search(tablet, 'trà');
  await onServer(user).toEqual(['trà']);
  await expect(recent(tablet)).toHaveCount(1);
});
