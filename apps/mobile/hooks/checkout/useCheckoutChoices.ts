import {
  addressCalls,
  orderAmounts,
  paymentCalls,
  type KonbiniChain,
  type Listing,
  type NewOrder,
  type PaymentMethod,
} from '@marketplace/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useCall } from '@/hooks/useCall';
import { worksOnThisDevice } from '@/lib/orders/methods';

interface Picked {
  quantity?: number;
  paymentMethod?: PaymentMethod;
  konbiniChain?: KonbiniChain;
}

/** What the buyer has picked, over what was last sent, over what a returning buyer would want. */
export function useCheckoutChoices(listing: Listing, addressId?: string, sent?: NewOrder) {
  const [picked, setPicked] = useState<Picked>({});
  const wanted = { ...sent, ...picked };
  const quantity = Math.min(wanted.quantity ?? 1, listing.stock);
  const { totalJpy } = orderAmounts(listing.priceJpy, quantity, listing.shippingFeeJpy);

  const addresses = useCall(addressCalls.list, {}, { keepOffline: true });
  const book = addresses.data?.items ?? [];
  const address = book.find(({ id }) => id === (addressId ?? sent?.addressId)) ?? book[0];

  const methods = useCall(
    paymentCalls.methods,
    { query: { listingId: listing.id, totalJpy } },
    { placeholderData: keepPreviousData },
  );
  const open = (methods.data?.items ?? [])
    .filter(({ method, bar }) => !bar && worksOnThisDevice(method))
    .map(({ method }) => method);
  const usual = open.find((method) => method === methods.data?.lastUsed) ?? open[0];

  return {
    quantity,
    quantityLowered: quantity < (wanted.quantity ?? 1),
    totalJpy,
    addresses,
    address,
    methods,
    // A picked method that has become barred is never swapped for another unasked.
    paymentMethod: wanted.paymentMethod
      ? open.find((method) => method === wanted.paymentMethod)
      : usual,
    konbiniChain: wanted.konbiniChain ?? methods.data?.lastChain ?? 'seven_eleven',
    pick: (change: Picked) => setPicked({ ...picked, ...change }),
  };
}

export type CheckoutChoices = ReturnType<typeof useCheckoutChoices>;
