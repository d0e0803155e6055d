import type { Finance } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PausedNotice } from '@/components/transfers/PauseSwitch';
import { Button, DetailRow, Divider, Panel, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { MovementSheet } from './MovementSheet';

export function MoneyPanels({ finance }: { finance: Finance }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [recording, setRecording] = useState(false);
  const total = (
    <>
      <Divider />
      <DetailRow
        strong
        tone="brand"
        label={t('payouts.finance.total')}
        value={format.yen(finance.totalJpy)}
      />
    </>
  );
  return (
    <View className="gap-3">
      {finance.pause && <PausedNotice pause={finance.pause} />}
      <View className="gap-3 md:flex-row">
        <Panel title={t('payouts.finance.where')} className="md:flex-1">
          {finance.places.map(({ place, amountJpy }) => (
            <DetailRow
              key={place}
              label={t(`payouts.finance.places.${place}`)}
              value={format.yen(amountJpy)}
            />
          ))}
          <Text variant="small" tone="muted">
            {t('payouts.finance.whereHint')}
          </Text>
          <Button
            size="small"
            variant="neutral"
            className="grow"
            label={t('payouts.movement.record')}
            onPress={() => setRecording(true)}
          />
          {total}
        </Panel>
        <Panel title={t('payouts.finance.whose')} className="md:flex-1">
          {finance.owners.map(({ owner, amountJpy }) => (
            <DetailRow
              key={owner}
              label={t(`payouts.finance.owners.${owner}`)}
              value={format.yen(amountJpy)}
            />
          ))}
          {total}
        </Panel>
      </View>
      {recording && <MovementSheet onClose={() => setRecording(false)} />}
    </View>
  );
}
