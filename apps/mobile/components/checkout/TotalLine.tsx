import type { PaymentMethod } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

/** Names the method too, since a returning buyer may order without scrolling to it. */
export function TotalLine({
  totalJpy,
  paymentMethod,
}: {
  totalJpy: number;
  paymentMethod?: PaymentMethod;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1">
        <Text variant="label" maxFontSizeMultiplier={1.4}>
          {t('orders.amounts.total')}
        </Text>
        {paymentMethod && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
            {t('checkout.payingBy', { method: t(`common.paymentMethod.${paymentMethod}`) })}
          </Text>
        )}
      </View>
      <Text variant="title" tone="brand">
        {format.yen(totalJpy)}
      </Text>
    </View>
  );
}
