import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeliverySection } from '@/components/orders/DeliverySection';
import { OrderActions } from '@/components/orders/OrderActions';
import { OrderLinks } from '@/components/orders/OrderLinks';
import { OrderSkeleton } from '@/components/orders/OrderSkeleton';
import { PaymentSection } from '@/components/orders/PaymentSection';
import { Snapshot } from '@/components/orders/Snapshot';
import { Timeline } from '@/components/orders/Timeline';
import { WhereItStands } from '@/components/orders/WhereItStands';
import { HowToPay } from '@/components/payments/HowToPay';
import { Refunds } from '@/components/payments/Refunds';
import { QueryState, Screen, Section } from '@/components/ui';
import { useOrder } from '@/hooks/orders/useOrder';

export default function OrderScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders' });
  const { query, watchClosely } = useOrder(route.params.id);
  return (
    <Screen title={t('detailTitle')} background="surface" padded={false}>
      <QueryState query={query} skeleton={<OrderSkeleton />}>
        {(order) => (
          <View key={order.id}>
            <View className="gap-3 p-4">
              <WhereItStands order={order} />
              {order.role === 'buyer' && order.status === 'pending_payment' && (
                <HowToPay order={order} receivedAt={query.dataUpdatedAt} onPaying={watchClosely} />
              )}
              <OrderActions order={order} />
            </View>
            <Refunds order={order} />
            <Section title={t('sections.progress')}>
              <Timeline order={order} />
            </Section>
            <Section title={t('sections.item')}>
              <Snapshot order={order} />
            </Section>
            <DeliverySection order={order} />
            <PaymentSection order={order} />
            <OrderLinks order={order} />
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
