import { searchCalls } from '@marketplace/contract';
import { usePagedCall } from '../useCall';

export const useSellerListings = (sellerId: string) =>
  usePagedCall(searchCalls.listings, { query: { sellerId } }, { keepOffline: true });
