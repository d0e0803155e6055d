import {
  addressCalls,
  listingCalls,
  orderCalls,
  paymentCalls,
  paymentMethods,
  sellerCalls,
} from '@marketplace/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';
import { deviceSupportsApplePay } from '@/modules/apple-pay';
import { fakeApi, renderApp, setOnline } from '@/testing';
import { anAddress, anOrder, listingOnSale } from '@/testing/orders';

jest.mock('@/modules/apple-pay', () => ({ deviceSupportsApplePay: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(),
}));

const placeOrder = () => screen.getByRole('button', { name: 'Place order' });

async function openCheckout({ applePay = false, listing = listingOnSale } = {}) {
  jest.mocked(deviceSupportsApplePay).mockReturnValue(applePay);
  jest.mocked(openBrowserAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });
  fakeApi.answer(listingCalls.get, listing);
  fakeApi.answer(addressCalls.list, { items: [anAddress], nextPage: null });
  fakeApi.answer(paymentCalls.methods, {
    items: paymentMethods.map((method) => ({ method, bar: null })),
    lastUsed: 'apple_pay',
    lastChain: null,
  });
  await renderApp(`/checkout/${listingOnSale.id}`);
  await screen.findByText('PayPay');
  await screen.findByText(anAddress.name);
}

test.each([
  [true, 'Apple Pay', 5],
  [false, 'Visa card', 4],
])(
  'where the device reports Apple Pay as %s, its last user starts with %s',
  async (applePay, name, count) => {
    await openCheckout({ applePay });
    expect(screen.getAllByRole('radio')).toHaveLength(count);
    expect(screen.getByRole('radio', { name })).toBeChecked();
  },
);

test('a link asks for everything at once, before the listing has answered', async () => {
  await renderApp(`/checkout/${listingOnSale.id}`);
  await waitFor(() =>
    expect(
      [listingCalls.get, addressCalls.list, paymentCalls.methods].map(
        (call) => fakeApi.requests(call).length,
      ),
    ).toEqual([1, 1, 1]),
  );
});

test('konbini is barred as the total passes its limit, with no further request', async () => {
  await openCheckout({
    listing: { ...listingOnSale, priceJpy: 298_500, translatedTitles: { en: 'Da Lat coffee' } },
  });
  expect(screen.getByText('Da Lat coffee')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Convenience/ })).toBeEnabled();
  fireEvent.press(screen.getByRole('button', { name: 'One more' }));
  expect(screen.getByRole('radio', { name: /Takes up to ¥299,000/ })).toBeDisabled();
  expect(fakeApi.requests(paymentCalls.methods)).toHaveLength(1);
});

test("a business's returns terms come with the listing, and lead to its disclosure", async () => {
  const returnsTerms = 'Unopened, within 8 days';
  await openCheckout({ listing: { ...listingOnSale, sellerType: 'business', returnsTerms } });
  expect(screen.getByText(`The seller’s terms: ${returnsTerms}`)).toBeOnTheScreen();
  expect(fakeApi.requests(sellerCalls.page)).toEqual([]);

  fakeApi.answer(sellerCalls.page, {
    ...listingOnSale.seller,
    sellerType: 'business',
    createdAt: listingOnSale.createdAt,
    disclosure: null,
    suspended: false,
  });
  fireEvent.press(screen.getByRole('button', { name: 'Seller’s legal disclosure' }));
  expect(await screen.findByRole('tab', { selected: true })).toHaveTextContent('Disclosure');
});

test('a link to a removed listing offers other goods, not a retry', async () => {
  fakeApi.refuse(listingCalls.get, 'listing_removed');
  await renderApp(`/checkout/${listingOnSale.id}`);
  expect(await screen.findByText('This item is no longer on sale')).toBeOnTheScreen();
});

test('after a time-out the same key is sent again, and the payment page opens', async () => {
  await openCheckout();
  fireEvent.press(screen.getByRole('button', { name: 'One more' }));
  fakeApi.timeOut(orderCalls.place);
  fakeApi.answer(orderCalls.placed, { orderId: null });
  fireEvent.press(placeOrder());
  await screen.findByText('We did not hear whether your order went through');
  expect(placeOrder()).toBeDisabled();

  setOnline(true);
  fakeApi.answer(orderCalls.place, anOrder());
  fireEvent.press(placeOrder());
  await screen.findByText('Order 100001');
  const [first, second] = fakeApi.requests(orderCalls.place);
  expect(first).toMatchObject({
    headers: { 'Idempotency-Key': expect.any(String) },
    body: { quantity: 2, expectedTotalJpy: 3500 },
  });
  expect(second).toEqual(first);
  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledTimes(1));
});

test('a postal code fills in the place once there is a connection, but never over a street that was typed', async () => {
  fakeApi.answer(addressCalls.list, { items: [anAddress], nextPage: null });
  fakeApi.answer(addressCalls.lookUp, {
    place: { prefecture: '13', city: '新宿区', area: '西新宿' },
  });
  await renderApp('/addresses');
  fireEvent.press(await screen.findByRole('button', { name: `Edit: ${anAddress.name}` }));
  const postalCode = await screen.findByLabelText('Postal code');
  setOnline(false);
  fireEvent.changeText(postalCode, '〒160ー0023');
  expect(fakeApi.requests(addressCalls.lookUp)).toEqual([]);
  setOnline(true);
  await screen.findByDisplayValue('新宿区');
  expect(screen.getByLabelText('Area and street number')).toHaveDisplayValue(anAddress.line1);
});
