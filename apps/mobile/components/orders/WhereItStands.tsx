import type { DeadlineKind, Order, OrderRole } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { OrderStatusChip } from './OrderStatusChip';

function placeOfMoney({ status, role, refunds }: Order) {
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
      if (role !== 'buyer') return 'refunded';
      return refunds.length > 0 && refunds.every((refund) => refund.status === 'sent')
        ? 'sentToYou'
        : 'refundedToYou';
    case 'cancelled':
      return 'nothingDue';
  }
}

const deadlineKey = (kind: DeadlineKind, role: OrderRole) =>
  role === 'buyer' && (kind === 'ship_by' || kind === 'refund_at')
    ? (`deadlines.forBuyer.${kind}` as const)
    : (`deadlines.${kind}` as const);

/** What happens next and by when, and where the money is meanwhile. */
export function WhereItStands({ order }: { order: Order }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders' });
  const format = useFormat();
  const { status, role, nextDeadline } = order;
  const ended = status === 'refunded' || status === 'cancelled';
  const needsAccount = ended && order.actions.includes('give_refund_account');
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <OrderStatusChip {...order} />
        <Text selectable variant="small" tone="muted">
          {t('number', { number: order.number })}
        </Text>
      </View>
      <View aria-live="polite" className="gap-1">
        <Text role="heading" variant="title">
          {t(needsAccount ? 'next.giveAccount' : `next.${role}.${status}`)}
        </Text>
        {nextDeadline && (
          <Text tone="muted">
            {t(deadlineKey(nextDeadline.kind, role), {
              at: format.deadline(nextDeadline.at),
            })}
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
