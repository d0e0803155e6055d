import { route } from '../route';

export const sheetScreens = {
  ListingSheet: route('listing-sheet', () => import('@/screens/seller/ListingSheetScreen'), {
    access: 'user',
    wide: true,
  }),
};
