import { route } from '../route';

export const sellTab = route('sell', () => import('@/screens/seller/SellScreen'), {
  access: 'user',
});

export const sellScreens = {
  ListingForm: route('sell/listing', () => import('@/screens/seller/ListingFormScreen'), {
    access: 'user',
  }),
  MyListings: route('my-listings', () => import('@/screens/seller/MyListingsScreen'), {
    access: 'user',
  }),
  Listing: route('listings/:id', () => import('@/screens/buyer/ListingScreen')),
};
