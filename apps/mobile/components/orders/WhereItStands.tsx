import type { Order } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { OrderStatusChip } from './OrderStatusChip';

function placeOfMoney({ status, role }: Order) {
  switch (status) {
    case 'pending_payment':
      return 'unpaid';
    case 'paid':
    case 'shipped':
    case 'delivered':
      return role === 'seller' ? 'heldForYou' : 'held';
    case 'disputed':
      return 'frozen';
    case 'completed':
      return role === 'seller' ? 'releasedToYou' : 'released';
    case 'refunded':
      return role === 'buyer' ? 'refundedToYou' : 'refunded';
    case 'cancelled':
      return 'nothingDue';
  }
}

/** What happens next and by when, and where the money is meanwhile. */
export function WhereItStands({ order }: { order: Order }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders' });
  const format = useFormat();
  const { status, role, nextDeadline } = order;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <OrderStatusChip status={status} />
        <Text selectable variant="small" tone="muted">
          {t('number', { number: order.number })}
        </Text>
      </View>
      <View aria-live="polite" className="gap-1">
        <Text role="heading" variant="title">
          {t(`next.${role}.${status}`)}
        </Text>
        {nextDeadline && (
          <Text tone="muted">
            {t(`deadlines.${nextDeadline.kind}`, { at: format.deadline(nextDeadline.at) })}
          </Text>
        )}
      </View>
      <Notice
        tone={status === 'cancelled' ? 'muted' : 'success'}
        icon="shield-checkmark-outline"
        message={t(`money.${placeOfMoney(order)}`, {
          total: format.yen(order.totalJpy),
          payout: format.yen(order.payoutJpy),
        })}
      />
    </>
  );
}
