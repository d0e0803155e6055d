import type { Page } from '@playwright/test';
import { expect, test } from './support';

const field = (page: Page) => page.getByRole('searchbox');
const card = (page: Page, title: string) => page.getByRole('link', { name: title });

async function search(page: Page, text: string) {
  await field(page).fill(text);
  await field(page).press('Enter');
}

test('a Japanese buyer goes from Home to goods titled in Vietnamese', async ({ shop, open }) => {
  await shop.publish(await shop.user('individual'), { title: 'Cà phê Trung Nguyên' });
  const page = await open('/', { language: 'ja' });
  await expect(card(page, 'Cà phê Trung Nguyên')).toBeVisible();

  await page.getByRole('button', { name: 'コーヒー、アオザイなど' }).click();
  await expect(field(page)).toBeFocused();

  // Suggestions arrive in the middle of a composition, which must go on undisturbed.
  const inputMethod = await page.context().newCDPSession(page);
  const compose = (text: string) =>
    inputMethod.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await compose('こー');
  const suggestion = page.getByRole('button', { name: 'コーヒー cà phê · coffee', exact: true });
  await expect(suggestion).toBeVisible();
  await compose('こーひ');
  await expect(field(page)).toHaveValue('こーひ');

  await suggestion.click();
  await expect(field(page)).toHaveValue('コーヒー');
  await expect(page.getByText('他の言語でも検索しました：cà phê · coffee')).toBeVisible();
  await card(page, 'Cà phê Trung Nguyên').click();
  await expect(page).toHaveURL(/listings\//);
});

test('keys and Enter that come faster than the screen is drawn are all heard', async ({
  shop,
  open,
}) => {
  await shop.publish(await shop.user('individual'), { title: 'Mành tre Bắc Ninh' });
  const page = await open('/search');
  await field(page).click();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  const text = 'manh tre bac ninh';
  const press = (key: string) =>
    devTools.send('Input.dispatchKeyEvent', {
      type: 'keyDown',
      key,
      text: key === 'Enter' ? '\r' : key,
    });
  await Promise.all([...text, 'Enter'].map(press));
  await expect(card(page, 'Mành tre Bắc Ninh')).toBeVisible();
  await expect(field(page)).toHaveValue(text);

  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await expect(field(page)).toHaveValue('');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('button', { name: text, exact: true })).toBeVisible();
});

test('filters narrow, show as chips, and are reset when nothing matches', async ({
  shop,
  open,
}) => {
  const seller = await shop.user('individual');
  await shop.publish(seller, { title: 'Sáo trúc mới', priceJpy: 3000 });
  await shop.publish(seller, { title: 'Sáo trúc cũ', priceJpy: 800, condition: 'used_good' });
  const page = await open('/search');
  await search(page, 'bamboo flutes');
  const flutes = card(page, 'Sáo trúc');
  await expect(flutes).toHaveCount(2);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Used', exact: true }).click();
  await page.getByLabel('Minimum price').fill('２，５００');
  await page.getByLabel('Maximum price').fill('900');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText('This is below the minimum price.')).toBeVisible();
  await page.getByLabel('Maximum price').fill('');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText('No items match')).toBeVisible();

  await page.getByRole('button', { name: 'Remove filter: From ¥2,500' }).click();
  await expect(flutes).toHaveText([/Sáo trúc cũ/]);

  await search(page, 'sáo trúc mới');
  await page.getByRole('button', { name: 'Reset filters' }).click();
  await expect(flutes).toHaveText([/Sáo trúc mới/]);
});

test('on a 360 × 640 phone, the maximum price and Apply stay in view', async ({ open }) => {
  const page = await open('/search', { viewport: { width: 360, height: 640 } });
  await page.getByRole('button', { name: 'Filters' }).click();
  const [maximum, apply] = [
    page.getByLabel('Maximum price'),
    page.getByRole('button', { name: 'Apply' }),
  ];
  await maximum.click();
  await expect(maximum).toBeInViewport({ ratio: 1 });
  await expect(apply).toBeInViewport({ ratio: 1 });

  // What a keyboard leaves of the window. The browser then scrolls to the field being typed in.
  await page.setViewportSize({ width: 360, height: 360 });
  await page.keyboard.type('5000');
  await expect(maximum).toBeInViewport();
  await expect(apply).toBeInViewport({ ratio: 1 });
});

test('a category loads endlessly, keeps its place, and sorts by price', async ({ shop, open }) => {
  const seller = await shop.user('individual');
  const photoUrls = [await shop.upload(seller, 'listing')];
  for (let n = 10; n < 60; n++) {
    await shop.publish(seller, {
      title: `Khăn lụa ${n}`,
      category: 'fashion',
      priceJpy: n * 100,
      photoUrls,
    });
  }
  const page = await open('/');
  await page.getByRole('link', { name: 'Fashion' }).click();
  await expect(page).toHaveURL(/categories\/fashion/);
  await expect(card(page, 'Khăn lụa 59')).toBeInViewport();

  const oldest = card(page, 'Khăn lụa 10');
  const scroll = (distance: number, target: typeof oldest) =>
    expect(async () => {
      await page.mouse.move(195, 500);
      await page.mouse.wheel(0, distance);
      await expect(target).toBeInViewport({ ratio: 1, timeout: 300 });
    }).toPass({ intervals: [0] });
  await scroll(1500, oldest);
  // The order of the page is the order of the Tab key and of a screen reader.
  const titles = await page
    .getByRole('link')
    .getByText(/^Khăn lụa/)
    .allTextContents();
  expect(titles).toEqual([...titles].sort().reverse());
  expect(titles.length).toBeLessThan(40);
  // Tapped while the list still moves, so that its last scroll event comes once it is covered.
  await oldest.evaluate(async (link: HTMLElement) => {
    link.scrollIntoView({ block: 'end' });
    await new Promise((resolve) => setTimeout(resolve, 40));
    link.click();
  });
  await expect(page).toHaveURL(/listings\//);
  await expect(oldest).toHaveCount(0);
  await page.goBack();
  await expect(oldest).toBeInViewport();

  const lowest = page.getByRole('tab', { name: 'Lowest price' });
  await scroll(-3000, lowest);
  await lowest.click();
  await expect(oldest).toBeInViewport();
});

test('a heart keeps a listing in Favourites', async ({ shop, open }) => {
  await shop.publish(await shop.user('individual'), { title: 'Đèn lồng Hội An' });
  const heart = (page: Page) => page.getByRole('checkbox', { name: 'Favourite: Đèn lồng Hội An' });

  const guest = await open('/');
  await heart(guest).click();
  await expect(guest).toHaveURL(/sign-in/);

  const page = await open('/', { as: await shop.user() });
  await heart(page).click();
  await expect(heart(page)).toBeChecked();
  await page.getByRole('button', { name: 'Favourites' }).click();
  await expect(page).toHaveURL(/favourites/);
  await expect(card(page, 'Đèn lồng Hội An')).toBeVisible();
  await page.reload();
  await expect(heart(page)).toBeChecked();
  await heart(page).click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
});

test("an operator's addition finds a listing already published", async ({ shop, open }) => {
  await shop.publish(await shop.user('individual'), { title: 'Tré Bình Định' });
  const page = await open('/console/glossary', { as: await shop.user('operator') });
  const add = page.getByRole('button', { name: 'Add', exact: true });
  await page.getByLabel('Vietnamese').fill('tré');
  await add.click();
  await expect(page.getByText('Give at least two spellings that mean the same.')).toBeVisible();
  await page.getByLabel('Japanese').fill('チェーハム、トレ');
  await add.click();
  await expect(page.getByText('チェーハム, トレ')).toBeVisible();

  await expect(card(await open('/search?q=チェーハム'), 'Tré Bình Định')).toBeVisible();
});
