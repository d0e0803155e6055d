import { payoutCalls } from '@marketplace/contract';
import { expect, freshEmail, test } from './support';
import { button, field, fillDetailsStep, fillPhotosStep } from './support/selling';
import {
  approve,
  choosePhoto,
  giveDetails,
  openNewestCase,
  photographId,
  placeAndOpenPayment,
  signIn,
  submitApplication,
} from './support/steps';

const TITLE = 'Tranh sơn mài Hạ Long';

test('the core job, by two new users and through the screens alone: list, buy, pay, ship, release', async ({
  shop,
  open,
}) => {
  test.slow();
  const operator = await shop.user('operator');
  async function feesEarned() {
    const { owners } = await operator.api(payoutCalls.finance);
    return owners.find(({ owner }) => owner === 'marketplace')?.amountJpy ?? 0;
  }
  const feesBefore = await feesEarned();
  const seller = await open('/sell');
  const buyer = await open('/');

  await test.step('a seller signs in and applies, and an operator approves', async () => {
    await signIn(seller, shop, freshEmail('seller'));
    await button(seller, 'Next').click();
    await giveDetails(seller, 'Lê Thị Hoa');
    await button(seller, 'Next').click();
    await seller.getByRole('radio', { name: 'Residence card' }).click();
    await photographId(seller);
    await button(seller, 'Next').click();
    await choosePhoto(seller);
    await submitApplication(seller);

    const desk = await open('/console', { as: operator });
    await openNewestCase(desk, /Individual/);
    await expect(desk.getByText('Lê Thị Hoa')).toBeVisible();
    await approve(desk);
  });

  await test.step('the seller lists a used handicraft at ¥2,500 with two photos', async () => {
    await seller.reload();
    await expect(seller.getByRole('radio', { name: 'Handicrafts' })).toBeVisible();
    await fillPhotosStep(seller);
    await fillDetailsStep(seller, TITLE);
    await button(seller, 'Next').click();
    await button(seller, 'Publish').click();
    await expect(seller).toHaveURL(/\/listings\//);
  });

  await test.step('a guest finds it three ways, signs in, and lands back on it', async () => {
    const card = buyer.getByRole('link', { name: TITLE });
    await buyer.reload();
    await expect(card).toContainText('¥2,500');
    await buyer.getByLabel('Handicrafts').click();
    await expect(buyer).toHaveURL('/categories/handicraft');
    await expect(card).toBeVisible();
    await buyer.goto('/search');
    await buyer.getByRole('searchbox').fill(TITLE);
    await buyer.keyboard.press('Enter');
    await card.click();
    await button(buyer, 'Buy now').click();
    await signIn(buyer, shop, freshEmail('buyer'));
    await expect(buyer).toHaveURL(/checkout/);
  });

  await test.step('the buyer adds an address and phone, and pays on the hosted page', async () => {
    await button(buyer, 'Add an address').click();
    await field(buyer, 'Recipient’s name').fill('佐藤 花子');
    await field(buyer, 'Postal code').fill('169-0073');
    await expect(field(buyer, 'City, ward or town')).toHaveValue('新宿区');
    await field(buyer, 'Area and street number').fill('百人町1-2-3');
    await field(buyer, 'Phone for the carrier').fill('090-1234-5678');
    await button(buyer, 'Save address').click();
    await expect(field(buyer, 'Your phone number')).toHaveValue('09012345678');
    await button(await placeAndOpenPayment(buyer), 'Pay').click();
    await expect(buyer.getByText('The seller is getting your parcel ready')).toBeVisible();
  });

  await test.step('the seller ships, the buyer confirms, and the ledger shows both shares', async () => {
    await seller.goto(buyer.url());
    await button(seller, 'Ship').click();
    await seller.getByRole('radio', { name: 'Yamato Transport' }).click();
    await field(seller, 'Tracking number').fill('4444-1375-8703');
    await button(seller, 'Mark as shipped').click();
    await expect(seller.getByText('Waiting for the buyer to confirm receipt')).toBeVisible();

    await buyer.reload();
    await button(buyer, 'Confirm receipt').click();
    await button(buyer, 'Yes, release the money').click();
    await expect(buyer.getByText('Thank you. This order is complete')).toBeVisible();
    await seller.goto('/earnings');
    await expect(seller.getByText('Next payout').first().locator('../..')).toContainText('¥2,250');
    expect((await feesEarned()) - feesBefore).toBe(250);
  });
});
