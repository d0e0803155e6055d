import { addressCalls, listingCalls, paymentCalls } from '@marketplace/contract';
import { useCall } from '@/hooks/useCall';

/** All that checkout shows. None of it waits for another answer, so a link opens in one round. */
export function useCheckoutReads(listingId: string) {
  return {
    listing: useCall(listingCalls.get, { params: { id: listingId } }, { keepOffline: true }),
    addresses: useCall(addressCalls.list, {}, { keepOffline: true }),
    methods: useCall(paymentCalls.methods, { query: { listingId } }),
  };
}

export type CheckoutReads = ReturnType<typeof useCheckoutReads>;
