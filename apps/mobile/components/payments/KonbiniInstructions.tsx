import type { KonbiniChain, KonbiniSlip } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, CopyRow, Divider, Panel, Text } from '@/components/ui';
import { useJapaneseLabel } from '@/hooks/orders/useJapaneseLabel';
import { useFormat } from '@/hooks/useFormat';
import { ClerkCard, japaneseLabels } from './ClerkCard';

/** The other chains take the numbers at the till. */
const kiosks: Partial<Record<KonbiniChain, 'loppi' | 'copier'>> = {
  lawson: 'loppi',
  ministop: 'loppi',
  family_mart: 'copier',
};

export function KonbiniInstructions({ slip, amountJpy }: { slip: KonbiniSlip; amountJpy: number }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'payments' });
  const format = useFormat();
  const withJapanese = useJapaneseLabel();
  const [showingClerk, setShowingClerk] = useState(false);
  const kiosk = kiosks[slip.chain];
  const steps = [
    ...(kiosk
      ? [t('konbini.atKiosk', { kiosk: t(`konbini.kiosks.${kiosk}`) }), t('konbini.slipToTill')]
      : [t('konbini.atTill')]),
    t('konbini.payCash', { amount: format.yen(amountJpy) }),
  ];

  return (
    <Panel title={t('konbini.title', { chain: t(`chains.${slip.chain}`) })}>
      {slip.numbers.map(({ label, value }) => (
        <CopyRow
          key={label}
          label={withJapanese(t(`konbini.numbers.${label}`), japaneseLabels[label])}
          value={value}
        />
      ))}
      <Divider />
      {steps.map((step, index) => (
        <View key={step} className="flex-row gap-2.5">
          <View className="h-6 w-6 items-center justify-center rounded-full bg-brand-soft">
            <Text variant="caption" weight="bold" tone="danger" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
      <Button
        icon="phone-portrait-outline"
        label={t('konbini.showClerk')}
        onPress={() => setShowingClerk(true)}
      />
      {showingClerk && (
        <ClerkCard slip={slip} amountJpy={amountJpy} onClose={() => setShowingClerk(false)} />
      )}
    </Panel>
  );
}
