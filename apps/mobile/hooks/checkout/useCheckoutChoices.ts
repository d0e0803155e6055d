import {
  exceedsLimit,
  orderAmounts,
  type KonbiniChain,
  type Listing,
  type NewOrder,
  type PaymentMethod,
} from '@marketplace/contract';
import { useState } from 'react';
import { worksOnThisDevice } from '@/lib/orders/methods';
import type { CheckoutReads } from './useCheckoutReads';

interface Picked {
  quantity?: number;
  paymentMethod?: PaymentMethod;
  konbiniChain?: KonbiniChain;
}

/** What the buyer has picked, over what was last sent, over what a returning buyer would want. */
export function useCheckoutChoices(
  listing: Listing,
  { addresses, methods }: CheckoutReads,
  addressId?: string,
  sent?: NewOrder,
) {
  const [picked, setPicked] = useState<Picked>({});
  const wanted = { ...sent, ...picked };
  const quantity = Math.min(wanted.quantity ?? 1, listing.stock);
  const { totalJpy } = orderAmounts(listing.priceJpy, quantity, listing.shippingFeeJpy);

  const book = addresses.data?.items ?? [];
  const address = book.find(({ id }) => id === (addressId ?? sent?.addressId)) ?? book[0];

  const offers = (methods.data?.items ?? [])
    .filter(({ method }) => worksOnThisDevice(method))
    .map(({ method, bar }) => ({
      method,
      bar: exceedsLimit(method, totalJpy) ? ('method_over_limit' as const) : bar,
    }));
  const open = offers.filter(({ bar }) => !bar).map(({ method }) => method);
  const usual = open.find((method) => method === methods.data?.lastUsed) ?? open[0];

  return {
    quantity,
    quantityLowered: quantity < (wanted.quantity ?? 1),
    totalJpy,
    addresses,
    address,
    methods,
    offers,
    // A picked method that has become barred is never swapped for another unasked.
    paymentMethod: wanted.paymentMethod
      ? open.find((method) => method === wanted.paymentMethod)
      : usual,
    konbiniChain: wanted.konbiniChain ?? methods.data?.lastChain ?? 'seven_eleven',
    pick: (change: Picked) => setPicked({ ...picked, ...change }),
  };
}

export type CheckoutChoices = ReturnType<typeof useCheckoutChoices>;
