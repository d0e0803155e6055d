import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BatchLines } from '@/components/transfers/BatchLines';
import { OutgoingLists } from '@/components/transfers/OutgoingLists';
import { Screen } from '@/components/ui';

export default function OperatorPayoutsScreen() {
  const { t } = useTranslation();
  const [batchId, setBatchId] = useState<string>();
  return (
    <Screen
      title={t('payouts.operator.title')}
      scroll={false}
      onBack={batchId ? () => setBatchId(undefined) : undefined}
    >
      {batchId ? <BatchLines batchId={batchId} /> : <OutgoingLists onOpenBatch={setBatchId} />}
    </Screen>
  );
}
