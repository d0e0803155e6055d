import { accountCalls, isOnline, orderCalls, type NewOrder } from '@marketplace/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { showOrder } from '@/hooks/orders/useOrderAction';
import { api, invalidate } from '@/lib/api';
import { haptics } from '@/lib/haptics';
import { openPaymentPage } from '@/lib/orders/paymentPage';
import { setUser } from '@/lib/session';
import type { CheckoutAttempts } from './useCheckoutAttempt';

interface Placing {
  key: string;
  sent: NewOrder;
  /** For an account that has none yet. */
  phone?: string;
}

export function usePlaceOrder({ remember, forget }: CheckoutAttempts) {
  const navigation = useNavigation();
  // A second tap can arrive before the button has been drawn as busy.
  const busy = useRef(false);

  const mutation = useMutation({
    async mutationFn({ key, sent, phone }: Placing) {
      if (phone) setUser(await api(accountCalls.updateProfile, { body: { phone } }));
      await remember({ key, sent });
      return api(orderCalls.place, { idempotencyKey: key, body: sent });
    },
    async onSuccess(order) {
      haptics.success();
      showOrder(order);
      await forget();
      navigation.dispatch(StackActions.replace('Order', { id: order.id }));
    },
    onError: () => haptics.error(),
    onSettled: () => void invalidate(),
  });

  function place(placing: Placing) {
    if (busy.current) return;
    busy.current = true;
    const placed = mutation.mutateAsync(placing);
    const done = isOnline(placing.sent.paymentMethod)
      ? openPaymentPage(placed.then(({ payment }) => payment?.pageUrl))
      : placed;
    done.catch(() => (busy.current = false));
  }

  return { ...mutation, place };
}

export type PlaceOrder = ReturnType<typeof usePlaceOrder>;
