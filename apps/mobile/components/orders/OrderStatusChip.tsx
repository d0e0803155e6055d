import type { OrderStatus } from '@marketplace/contract';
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

export function OrderStatusChip({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <StatusChip tone={statusTints[status]} label={t(`common.orderStatus.${status}`)} />;
}
