import type { Batch } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { ListRow, Panel, StatusChip } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

export function BatchRow({ batch, onPress }: { batch: Batch; onPress?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { openCount, failedCount } = batch;
  const chip = openCount ? (
    <StatusChip tone="info" label={t('payouts.operator.openCount', { count: openCount })} />
  ) : failedCount ? (
    <StatusChip tone="danger" label={t('payouts.operator.failedCount', { count: failedCount })} />
  ) : (
    <StatusChip tone="success" label={t('payouts.lineStatus.sent')} />
  );
  return (
    <Panel padded={false}>
      <ListRow
        title={`${t('payouts.operator.batch', { number: batch.number })} · ${format.yen(batch.totalJpy)}`}
        subtitle={`${format.day(batch.transferDay)} · ${t('payouts.operator.lineCount', { count: batch.lineCount })}`}
        trailing={chip}
        onPress={onPress}
      />
    </Panel>
  );
}
