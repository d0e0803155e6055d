import { accountCalls, languages, reviewCalls, sellerCalls } from '@marketplace/contract';
import type { Page } from '@playwright/test';
import { expect, freshEmail, test } from './support';
import { button, field } from './support/selling';
import {
  approve,
  choosePhoto,
  giveDetails,
  openNewestCase,
  photographId,
  signIn,
  submitApplication,
} from './support/steps';

async function describeListing(page: Page, title: string, category: string) {
  await choosePhoto(page);
  await page.getByRole('radio', { name: category }).click();
  await button(page, 'Next').click();
  await field(page, 'Title').fill(title);
  await page.getByRole('radio', { name: /^New/ }).click();
  await field(page, 'Price').fill('2500');
  await field(page, 'Shipping fee').fill('500');
  await page.getByRole('button', { name: /^Ships from/ }).click();
  await page.getByRole('radio', { name: 'Hokkaido' }).click();
}

test('an individual goes from a new account, through one rejection, to a published listing', async ({
  shop,
  open,
}) => {
  const page = await open('/sell');
  await signIn(page, shop, freshEmail('individual'));
  await expect(page.getByText(/Some residence statuses/)).toBeVisible();
  await button(page, 'Next').click();

  await field(page, 'Date of birth').fill('2020/1/1');
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText([/required/, /18 or older/]);
  await giveDetails(page, 'Trần Văn Minh');
  await button(page, 'Next').click();

  await page.getByRole('radio', { name: 'My Number card' }).click();
  await expect(page.getByText('Front again, at an angle')).toBeVisible();
  await expect(page.getByText('Back', { exact: true })).toHaveCount(0);
  await photographId(page);
  await button(page, 'Next').click();
  await choosePhoto(page);
  await expect(page.getByRole('button', { name: 'Submit for review' })).toBeEnabled();

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
  await page.context().setOffline(false);
  await submitApplication(page);

  const desk = await open('/console', { as: await shop.user('operator') });
  await openNewestCase(desk, /Individual/);
  await expect(desk.getByText('Trần Văn Minh')).toBeVisible();
  await desk.getByRole('button', { name: 'Selfie' }).click();
  await button(desk, 'Close').click();
  await button(desk, 'Reject').click();
  await desk.getByRole('radio', { name: /The selfie is unclear/ }).click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(desk).toHaveURL('/console/verifications');

  await page.reload();
  await expect(page.getByText(/The selfie is unclear/)).toBeVisible();
  await button(page, 'Fix and resubmit').click();
  await button(page, 'Next').click();
  await expect(page.getByLabel('Legal name')).toHaveValue('Trần Văn Minh');
  await button(page, 'Next').click();
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toHaveCount(2);
  await button(page, 'Next').click();
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toHaveCount(0);
  await choosePhoto(page);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toHaveCount(1);
  await submitApplication(page);

  await openNewestCase(desk, /Individual/);
  await expect(desk.getByText('Earlier applications')).toBeVisible();
  await approve(desk);

  // The waiting screen learns of the approval by itself.
  await expect(page.getByRole('heading', { name: 'List an item' })).toBeVisible({
    timeout: 40_000,
  });
  await describeListing(page, 'Nón lá Huế', 'Handicrafts');
  await button(page, 'Next').click();
  await button(page, 'Publish').click();
  await expect(page).toHaveURL(/\/listings\//);
  const guest = await open(page.url());
  await expect(guest.getByRole('button', { name: 'Buy now' })).toBeEnabled();
});

test('a business goes from a new account to a listing with an approved badge', async ({
  shop,
  open,
}) => {
  const page = await open('/sell');
  await signIn(page, shop, freshEmail('business'));
  await page.getByRole('radio', { name: /^Business/ }).click();
  await button(page, 'Next').click();
  await giveDetails(page, 'Lê Thu Hà');
  await button(page, 'Next').click();

  await field(page, 'Company or trade name').fill('株式会社サイゴン商事');
  await field(page, 'Registration number').fill('1234 5678 9012');
  await field(page, 'Business address').fill('大阪府大阪市中央区本町1-2-3');
  await field(page, 'Business phone').fill('06-1234-5678');
  await field(page, 'Person in charge').fill('Lê Thu Hà');
  await field(page, 'Returns terms').fill('未開封なら到着後8日以内');
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText(/could be a My Number/);

  // A restart keeps what was typed, but for the twelve digits.
  await page.reload();
  await button(page, 'Next').click();
  await button(page, 'Next').click();
  await expect(page.getByLabel('Returns terms')).toHaveValue('未開封なら到着後8日以内');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/1234 ?5678 ?9012/);
  await field(page, 'Registration number').fill('７０００－０１２０－５０００２');
  await button(page, 'Next').click();
  await page.getByRole('radio', { name: 'Residence card' }).click();
  await photographId(page);
  await button(page, 'Next').click();
  await choosePhoto(page);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toHaveCount(1);
  await submitApplication(page);

  const desk = await open('/console', {
    as: await shop.user('operator'),
    viewport: { width: 1280, height: 800 },
  });
  await openNewestCase(desk, /Business/);
  await expect(desk.getByText('7000012050002')).toBeVisible();
  await approve(desk);

  await page.reload();
  await describeListing(page, 'Cà phê Buôn Ma Thuột', 'Farm produce');
  await page.getByRole('switch', { name: /^Official import/ }).click();
  await button(page, 'Next').click();
  await button(page, 'Publish').click();
  await expect(page.getByRole('checkbox', { name: /Cà phê Buôn Ma Thuột/ })).toBeChecked();
  const listingLink = `/listings/${new URL(page.url()).searchParams.get('listingId')}`;
  await button(page, 'Next').click();
  await field(page, 'Importer’s name').fill('サイゴン商事');
  await field(page, 'Customs permit number').fill('123 4567 8900');
  await field(page, 'Permit date').fill('令和6年11月25日');
  await choosePhoto(page);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toHaveCount(1);
  await button(page, 'Ask for the badge').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await field(page, 'Food import notification number').fill('24001234560');
  await button(page, 'Ask for the badge').click();
  await expect(page.getByText('Your papers are with an operator')).toBeVisible();

  const guest = await open(listingLink);
  const badge = guest.getByRole('button', { name: /Official import/ });
  await expect(guest.getByRole('button', { name: 'Buy now' })).toBeEnabled();
  await expect(badge).toHaveCount(0);

  await openNewestCase(desk, /Official import/);
  await expect(desk.getByText('12345678900')).toBeVisible();
  await approve(desk);

  await guest.reload();
  await badge.first().click();
  await expect(guest.getByText('サイゴン商事', { exact: true })).toBeVisible();
});

test('a business edits its disclosure, and anyone reads it on its page', async ({ shop, open }) => {
  const seller = await shop.user('business');
  await seller.api(accountCalls.updateProfile, {
    body: { displayName: 'Sài Gòn Mart', spokenLanguages: ['vi', 'ja'] },
  });
  const { buyer, order } = await shop.sale('completed', { seller });
  await buyer.api(reviewCalls.leave, {
    params: { id: order.id },
    body: { stars: 5, comment: 'Đóng gói cẩn thận' },
  });
  const link = `/sellers/${seller.user.id}`;

  const own = await open(link, { as: seller });
  await own.getByRole('tab', { name: 'Disclosure' }).click();
  await button(own, 'Edit disclosure').click();
  await field(own, 'Returns terms').fill('No returns on food');
  await button(own, 'Save').click();
  await expect(own.getByText('Saved', { exact: true })).toBeVisible();

  for (const language of languages) {
    const page = await open(link, { language });
    await expect(page.getByText('Bình gốm Bát Tràng')).toBeVisible();
    await page.getByRole('tab').nth(1).click();
    await expect(page.getByText('Đóng gói cẩn thận')).toBeVisible();
    await page.getByRole('tab').nth(2).click();
    await expect(page.getByText('No returns on food')).toBeVisible();
  }
});

test('a seller reads a preset rejection in their own language', async ({ shop, open }) => {
  const operator = await shop.user('operator');
  for (const [language, reason] of [
    ['vi', 'Họ tên hoặc ngày sinh không khớp với giấy tờ'],
    ['ja', '氏名または生年月日が書類と一致しません'],
  ] as const) {
    const user = await shop.user('buyer', { language });
    const photo = await shop.upload(user, 'identity');
    const { id } = await user.api(sellerCalls.apply, {
      body: {
        type: 'individual',
        legalName: 'Võ Thị Mai',
        birthDate: '1999-01-02',
        idFrontUrl: photo,
        idBackUrl: photo,
        selfieUrl: photo,
      },
    });
    await operator.api(sellerCalls.reject, { params: { id }, body: { reason: 'details_differ' } });
    const page = await open('/verification', { as: user });
    await expect(page.getByText(reason)).toBeVisible();
  }
});
