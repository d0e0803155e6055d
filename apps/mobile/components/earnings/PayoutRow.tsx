import { payoutCalls, type PayoutSummary } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeAccount } from '@/components/bankAccounts/AccountSummary';
import {
  DetailRow,
  Icon,
  MoreButton,
  PressablePanel,
  QueryState,
  Sheet,
  StatusChip,
  Text,
} from '@/components/ui';
import { usePagedCall } from '@/hooks/useCall';
import { useFormat } from '@/hooks/useFormat';
import { EarningOrderRow } from './EarningOrderRow';

const statusTones = { scheduled: 'info', sent: 'success', failed: 'danger' } as const;

function PayoutOrders({ payout }: { payout: PayoutSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const orders = usePagedCall(payoutCalls.orders, { params: { id: payout.id }, query: {} });
  return (
    <>
      {payout.bankAccount && <Text tone="muted">{describeAccount(payout.bankAccount)}</Text>}
      {payout.adjustmentJpy !== 0 && (
        <DetailRow
          label={t('payouts.earnings.adjustment')}
          value={format.yen(payout.adjustmentJpy)}
        />
      )}
      <QueryState query={orders}>
        {() => orders.items.map((order) => <EarningOrderRow key={order.id} order={order} />)}
      </QueryState>
      <MoreButton query={orders} />
    </>
  );
}

export function PayoutRow({ payout }: { payout: PayoutSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const amount = format.yen(payout.amountJpy);
  const when = payout.transferDay
    ? t('payouts.earnings.transferDay', { day: format.day(payout.transferDay) })
    : t('payouts.earnings.closedOn', { day: format.day(payout.cutOff) });

  return (
    <>
      <PressablePanel onPress={() => setOpen(true)} className="flex-row items-center gap-3 p-3.5">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="heading">{amount}</Text>
            <StatusChip
              tone={statusTones[payout.status]}
              label={t(`payouts.status.${payout.status}`)}
            />
          </View>
          <Text variant="small" tone="muted">
            {when} · {t('payouts.earnings.orderCount', { count: payout.orderCount })}
          </Text>
          {payout.failure && (
            <Text variant="small" tone="danger">
              {t('payouts.earnings.returned', { cause: t(`payouts.failures.${payout.failure}`) })}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </PressablePanel>
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('payouts.earnings.payoutOf', { amount })}
      >
        <PayoutOrders payout={payout} />
      </Sheet>
    </>
  );
}
