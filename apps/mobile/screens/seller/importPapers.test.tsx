import { sellerCalls, type ImportListing } from '@marketplace/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { aUser, fakeApi, renderApp } from '@/testing';
import { somePapers } from '@/testing/sellers';

const listings = Array.from({ length: 150 }, (_, index): ImportListing => ({
  ...{ id: `l${index}`, title: 'Trà', coverUrl: null, food: false },
  ...{ importStatus: index < 20 ? 'pending' : 'none', rejectReason: null, rejectNote: null },
}));

test('one request covers every listing without a badge, however many pages they fill', async () => {
  fakeApi.answer(sellerCalls.importListings, ({ query }) =>
    query.page
      ? { items: listings.slice(20), nextPage: null }
      : { items: listings.slice(0, 20), nextPage: 'more' },
  );
  fakeApi.answer(sellerCalls.myPapers, { items: [somePapers], nextPage: null });
  fakeApi.answer(sellerCalls.reusePapers, undefined);
  await renderApp('/import-papers', { user: aUser({ sellerType: 'business' }) });
  fireEvent.press(await screen.findByRole('button', { name: 'Choose all without a badge' }));
  await screen.findByText('Chosen: 130');
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  fireEvent.press(await screen.findByRole('radio', { name: /^12345678900/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Ask for the badge' }));

  await screen.findByText('Your papers are with an operator');
  const ids = listings.map(({ id }) => id);
  expect(fakeApi.requests(sellerCalls.reusePapers).map(({ body }) => body)).toEqual([
    { listingIds: ids.slice(20, 120) },
    { listingIds: ids.slice(120) },
  ]);
});
