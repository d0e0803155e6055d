import {
  isOnline,
  MINUTE,
  orderCalls,
  paymentCalls,
  SECOND,
  type OnlineMethod,
  type Order,
  type Payment,
} from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorText, Notice, Panel, RadioGroup, Text } from '@/components/ui';
import { useOrderAction } from '@/hooks/orders/useOrderAction';
import { useCall } from '@/hooks/useCall';
import { useFormat } from '@/hooks/useFormat';
import { methodIcons, worksOnThisDevice } from '@/lib/orders/methods';
import { openPaymentPage } from '@/lib/orders/paymentPage';

interface OnlinePaymentProps {
  order: Order;
  payment: Payment;
  method: OnlineMethod;
  timeLeft: number;
  onPaying: () => void;
}

const minutesAndSeconds = (time: number) =>
  `${Math.floor(time / MINUTE)}:${String(Math.floor((time % MINUTE) / SECOND)).padStart(2, '0')}`;

export function OnlinePayment({ order, payment, method, timeLeft, onPaying }: OnlinePaymentProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picked, setPicked] = useState(method);
  const retry = useOrderAction(orderCalls.retryPayment);
  const offered = useCall(paymentCalls.methods, { query: { listingId: order.listingId } });
  const methods = (offered.data?.items.map((item) => item.method) ?? [method])
    .filter(isOnline)
    .filter(worksOnThisDevice);

  function pay() {
    const opened = retry.mutateAsync({ params: { id: order.id }, body: { paymentMethod: picked } });
    openPaymentPage(opened.then((answer) => answer.payment?.pageUrl)).then(onPaying, onPaying);
  }

  return (
    <Panel>
      <View role="timer" className="flex-row items-baseline justify-between gap-3">
        <Text tone="muted" className="shrink">
          {t('payments.online.timeLeft')}
        </Text>
        <Text variant="title" tone="brand" style={{ fontVariant: ['tabular-nums'] }}>
          {minutesAndSeconds(timeLeft)}
        </Text>
      </View>
      {payment.lastOutcome && (
        <Notice tone="danger" message={t(`payments.online.${payment.lastOutcome}`)} />
      )}
      <RadioGroup
        hideLabel
        label={t('checkout.payWith')}
        value={picked}
        onChange={setPicked}
        options={methods.map((value) => ({
          value,
          label: t(`common.paymentMethod.${value}`),
          icon: methodIcons[value],
        }))}
      />
      <ErrorText error={retry.error} />
      <Button
        needsNetwork
        label={t('payments.online.pay', { amount: format.yen(order.totalJpy) })}
        loading={retry.isPending}
        onPress={pay}
      />
      <Text variant="small" tone="muted" className="text-center">
        {t('payments.online.updates')}
      </Text>
    </Panel>
  );
}
