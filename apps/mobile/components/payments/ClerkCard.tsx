import { formatCount, type KonbiniSlip } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Layer, Text } from '@/components/ui';
import { payments as japanese } from '@/locales/ja/payments';

export const japaneseLabels = japanese.konbini.numbers;

const REQUEST = 'ネット通販の代金を\n支払いたいです。\n番号はこちらです。';

interface ClerkCardProps {
  slip: KonbiniSlip;
  amountJpy: number;
  onClose: () => void;
}

/** Always in Japanese, and large enough to read across a counter. */
export function ClerkCard({ slip, amountJpy, onClose }: ClerkCardProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const figures = [
    ...slip.numbers.map(({ label, value }) => [japaneseLabels[label], value]),
    [japanese.amount, `${formatCount(amountJpy, 'ja')}円`],
  ];
  return (
    <Layer label={t('payments.konbini.showClerk')} onClose={onClose}>
      <View className="flex-1 bg-surface" style={{ paddingTop: top, paddingBottom: bottom }}>
        <ScrollView contentContainerClassName="w-full max-w-column grow justify-center gap-5 self-center p-5">
          <Text variant="display">{REQUEST}</Text>
          {figures.map(([label, value]) => (
            <View key={label} className="rounded-panel border-2 border-ink px-4 py-3">
              <Text variant="title">{label}</Text>
              <Text
                variant="display"
                maxFontSizeMultiplier={1}
                style={{ fontSize: 32, lineHeight: 48 }}
              >
                {value}
              </Text>
            </View>
          ))}
          <Text tone="muted">{t('payments.konbini.clerkMeaning')}</Text>
          <Button variant="neutral" label={t('common.close')} onPress={onClose} />
        </ScrollView>
      </View>
    </Layer>
  );
}
