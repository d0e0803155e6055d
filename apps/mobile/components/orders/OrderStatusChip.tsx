import type { Order, OrderStatus } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/ui';
import type { Tint } from '@/constants/theme';

export const statusTints: Record<OrderStatus, Tint> = {
  pending_payment: 'warning',
  paid: 'info',
  shipped: 'info',
  delivered: 'info',
  completed: 'success',
  disputed: 'danger',
  refunded: 'muted',
  cancelled: 'muted',
};

type Standing = Pick<Order, 'status' | 'actions'> & Partial<Pick<Order, 'refunds'>>;

/** An order is `refunded` from the decision on, but says so only once the money has left. */
export function OrderStatusChip({ status, actions, refunds = [] }: Standing) {
  const { t } = useTranslation();
  if (status === 'refunded' && actions.includes('give_refund_account')) {
    return <StatusChip tone="warning" label={t('payments.refunds.waiting')} />;
  }
  if (status === 'refunded' && refunds.some((refund) => refund.status !== 'sent')) {
    return <StatusChip tone="info" label={t('payments.refunds.underWay')} />;
  }
  return <StatusChip tone={statusTints[status]} label={t(`common.orderStatus.${status}`)} />;
}
