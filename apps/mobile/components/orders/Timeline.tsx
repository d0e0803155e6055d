import type { Order, OrderStatus } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, StatusChip, Text } from '@/components/ui';
import { tones } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { statusTints } from './OrderStatusChip';

const usuallyNext: Partial<Record<OrderStatus, OrderStatus[]>> = {
  pending_payment: ['paid', 'shipped', 'completed'],
  paid: ['shipped', 'completed'],
  shipped: ['completed'],
  delivered: ['completed'],
};

const detours: OrderStatus[] = ['disputed', 'refunded', 'cancelled'];

interface StepProps {
  status: OrderStatus;
  label: string;
  /** When and by whom. A step without it is still to come. */
  note?: string;
  line: 'done' | 'ahead' | 'none';
}

function Step({ status, label, note, line }: StepProps) {
  const { t } = useTranslation();
  const detour = detours.includes(status);
  const tone = !note ? 'muted' : detour ? statusTints[status] : 'success';
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}, ${note ?? t('orders.timeline.toCome')}`}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <View
          className="h-[22px] w-[22px] items-center justify-center rounded-full bg-line"
          style={note ? { backgroundColor: tones[tone] } : undefined}
        >
          {note && <Icon name={detour ? 'alert' : 'checkmark'} size={14} tone="inverse" />}
        </View>
        {line !== 'none' && (
          <View className={`w-0.5 flex-1 ${line === 'done' ? 'bg-success' : 'bg-line'}`} />
        )}
      </View>
      <View className={`flex-1 gap-0.5 ${line === 'none' ? 'pb-0' : 'pb-4'}`}>
        <StatusChip tone={tone} label={label} />
        {note && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

/** What has happened, in green, and then what usually follows, in grey. */
export function Timeline({ order }: { order: Pick<Order, 'status' | 'timeline'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const steps: Omit<StepProps, 'line'>[] = [
    ...order.timeline.map(({ status, by, at }, index) => ({
      status,
      label: t(index === 0 ? 'orders.timeline.placed' : `common.orderStatus.${status}`),
      note: [
        format.dayAndTime(at),
        ...(by === 'payment' ? [] : [t(`orders.timeline.by.${by}`)]),
      ].join(' · '),
    })),
    ...(usuallyNext[order.status] ?? []).map((status) => ({
      status,
      label: t(`common.orderStatus.${status}`),
    })),
  ];
  return (
    <View role="list">
      {steps.map((step, index) => {
        const next = steps[index + 1];
        return <Step key={index} {...step} line={!next ? 'none' : next.note ? 'done' : 'ahead'} />;
      })}
    </View>
  );
}
