import { payoutCalls, type Batch } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  CodeDialog,
  ErrorText,
  PagedList,
  PanelSkeleton,
  QueryState,
  Text,
  useConfirm,
} from '@/components/ui';
import { useAction, useCall, usePagedCall } from '@/hooks/useCall';
import { haptics } from '@/lib/haptics';
import { saveBatchFile } from '@/lib/transfers/saveBatchFile';
import { BatchRow } from './BatchRow';
import { TransferRow } from './TransferRow';

function BatchActions({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [confirming, setConfirming] = useState(false);
  const params = { id: batch.id };
  const markSent = useAction(payoutCalls.markBatchSent, { onSuccess: haptics.success });
  const download = useAction(payoutCalls.downloadBatch, {
    invalidates: [],
    onSuccess: (file) => void saveBatchFile(file),
  });

  async function askToMarkSent() {
    const agreed = await confirm({
      title: t('payouts.operator.markRestSent'),
      message: t('payouts.operator.markRestWarning', { count: batch.openCount }),
      confirmLabel: t('common.confirm'),
    });
    if (agreed) markSent.mutate({ params });
  }

  async function askToDownload() {
    const agreed = await confirm({
      title: t('payouts.operator.downloadAgain'),
      message: t('payouts.operator.downloadWarning'),
      confirmLabel: t('common.continue'),
    });
    setConfirming(agreed);
  }

  return (
    <View className="gap-3">
      <BatchRow batch={batch} />
      {batch.openCount > 0 && (
        <Text variant="small" tone="muted">
          {t('payouts.operator.howToMark')}
        </Text>
      )}
      <View className="gap-2 md:flex-row">
        {batch.openCount > 0 && (
          <Button
            needsNetwork
            size="small"
            label={t('payouts.operator.markRestSent')}
            loading={markSent.isPending}
            onPress={askToMarkSent}
          />
        )}
        <Button
          size="small"
          variant="neutral"
          icon="download-outline"
          label={t('payouts.operator.downloadAgain')}
          onPress={askToDownload}
        />
      </View>
      <ErrorText error={markSent.error} />
      <CodeDialog
        open={confirming}
        onClose={() => setConfirming(false)}
        onSubmit={(code) => download.mutateAsync({ params, body: { code } })}
      />
    </View>
  );
}

export function BatchLines({ batchId }: { batchId: string }) {
  const batch = useCall(payoutCalls.batch, { params: { id: batchId } });
  const lines = usePagedCall(payoutCalls.transfers, { query: { batchId } });
  return (
    <PagedList
      query={lines}
      gap={8}
      keyExtractor={({ id }) => id}
      renderItem={(transfer) => <TransferRow transfer={transfer} />}
      empty={null}
      header={
        <View className="p-4 pb-2">
          <QueryState query={batch} skeleton={<PanelSkeleton rows={1} />}>
            {(data) => <BatchActions batch={data} />}
          </QueryState>
        </View>
      }
    />
  );
}
