import { listingCalls, orderCalls } from '@marketplace/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CheckoutForm } from '@/components/checkout/CheckoutForm';
import { CheckoutSkeleton } from '@/components/checkout/CheckoutSkeleton';
import { AlreadyOrdered, NotForSale } from '@/components/checkout/endings';
import { Button, QueryState, Screen } from '@/components/ui';
import { useCheckoutAttempt } from '@/hooks/checkout/useCheckoutAttempt';
import { usePlaceOrder } from '@/hooks/checkout/usePlaceOrder';
import { useCall } from '@/hooks/useCall';
import { useSignedInUser } from '@/hooks/useSession';

export default function CheckoutScreen({
  route,
}: StaticScreenProps<{ listingId: string; addressId?: string }>) {
  const { t } = useTranslation();
  const { listingId, addressId } = route.params;
  const user = useSignedInUser();
  const query = useCall(listingCalls.get, { params: { id: listingId } }, { keepOffline: true });
  const attempts = useCheckoutAttempt(listingId);
  const placing = usePlaceOrder(attempts);
  const { attempt } = attempts;
  const underWay = placing.isPending || placing.isSuccess;
  const earlier = useCall(
    orderCalls.placed,
    { params: { key: attempt?.key ?? '' } },
    { enabled: attempt?.sent !== undefined && !underWay, staleTime: 0 },
  );
  const listing = query.error?.code === 'listing_removed' ? undefined : query.data;

  if (earlier.data?.orderId && !underWay) {
    return <AlreadyOrdered orderId={earlier.data.orderId} attempts={attempts} placing={placing} />;
  }
  if (!listing || !attempt) {
    return (
      <Screen
        title={t('checkout.title')}
        footer={
          <Button needsNetwork disabled label={t('checkout.place')} onPress={query.refetch} />
        }
      >
        <QueryState query={query} skeleton={<CheckoutSkeleton />}>
          {() => <CheckoutSkeleton />}
        </QueryState>
      </Screen>
    );
  }
  const own = listing.sellerId === user.id;
  if (own || (listing.status !== 'active' && !underWay)) {
    return <NotForSale own={own} soldOut={listing.status === 'sold_out'} />;
  }
  return <CheckoutForm {...{ listing, addressId, attempt, placing }} />;
}
