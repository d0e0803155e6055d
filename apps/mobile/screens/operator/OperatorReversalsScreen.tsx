import { statementCalls, type Reversal } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsolePage } from '@/components/operator/ConsolePage';
import { ChargebackDialog } from '@/components/reversals/ChargebackDialog';
import { ReversalCard } from '@/components/reversals/ReversalCard';
import { ReversalSheet } from '@/components/reversals/ReversalSheet';
import { Button, EmptyState, PagedList, UnderlinedTabs } from '@/components/ui';
import { usePagedCall } from '@/hooks/useCall';
import { useCardColumns } from '@/hooks/useCardColumns';

const tabs = ['open', 'decided'] as const;

export default function OperatorReversalsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('open');
  const [deciding, setDeciding] = useState<Reversal>();
  const [recording, setRecording] = useState(false);
  const reversals = usePagedCall(statementCalls.reversals, {
    query: { decided: tab === 'decided' },
  });
  const options = tabs.map((value) => ({ value, label: t(`bank.reversals.tabs.${value}`) }));
  return (
    <ConsolePage
      title={t('bank.reversals.title')}
      scroll={false}
      actions={
        <Button
          variant="ghost"
          size="small"
          icon="add"
          label={t('bank.reversals.add')}
          accessibilityLabel={t('bank.reversals.record')}
          onPress={() => setRecording(true)}
        />
      }
      top={<UnderlinedTabs options={options} value={tab} onChange={setTab} />}
    >
      <PagedList
        query={reversals}
        numColumns={useCardColumns()}
        keyExtractor={({ id }) => id}
        renderItem={(item) => <ReversalCard reversal={item} onDecide={() => setDeciding(item)} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t(`bank.reversals.none.${tab}`)}
            message={t('bank.reversals.noneHint')}
          />
        }
      />
      {deciding && <ReversalSheet reversal={deciding} onClose={() => setDeciding(undefined)} />}
      {recording && <ChargebackDialog onClose={() => setRecording(false)} />}
    </ConsolePage>
  );
}
