import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components/ui';
import type { CheckoutAttempts } from '@/hooks/checkout/useCheckoutAttempt';
import type { PlaceOrder } from '@/hooks/checkout/usePlaceOrder';
import { useGoBack } from '@/hooks/useGoBack';

export function NotForSale({ own, soldOut }: { own: boolean; soldOut: boolean }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen title={t('checkout.title')}>
      <EmptyState
        icon={own ? 'pricetag-outline' : 'bag-remove-outline'}
        title={t(`checkout.closed.${own ? 'own' : soldOut ? 'soldOut' : 'offSale'}`)}
        message={t(`checkout.closed.${own ? 'ownHint' : 'hint'}`)}
        action={{ label: t('checkout.closed.back'), onPress: goBack }}
      />
    </Screen>
  );
}

interface AlreadyOrderedProps {
  orderId: string;
  attempts: CheckoutAttempts;
  placing: PlaceOrder;
}

/** The answer to an earlier Place order was lost, and the server has that order. */
export function AlreadyOrdered({ orderId, attempts, placing }: AlreadyOrderedProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function view() {
    await attempts.forget();
    navigation.dispatch(StackActions.replace('Order', { id: orderId }));
  }

  async function orderAgain() {
    await attempts.forget();
    placing.reset();
    attempts.startAfresh();
  }

  return (
    <Screen title={t('checkout.title')}>
      <EmptyState
        icon="bag-check-outline"
        title={t('checkout.wentThrough.title')}
        message={t('checkout.wentThrough.hint')}
        action={{ label: t('checkout.wentThrough.view'), onPress: view }}
      />
      <Button variant="ghost" label={t('checkout.wentThrough.again')} onPress={orderAgain} />
    </Screen>
  );
}
