import { payoutCalls } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, PagedList, PanelSkeleton, QueryState, SegmentedTabs } from '@/components/ui';
import { useCall, usePagedCall } from '@/hooks/useCall';
import { ApprovalRow } from './ApprovalRow';
import { BatchRow } from './BatchRow';
import { ExportPanel } from './ExportPanel';
import { TransferRow } from './TransferRow';

const outgoingLists = ['waiting', 'batches', 'approvals'] as const;
type OutgoingList = (typeof outgoingLists)[number];

export function OutgoingLists({ onOpenBatch }: { onOpenBatch: (id: string) => void }) {
  const { t } = useTranslation();
  const [list, setList] = useState<OutgoingList>('waiting');
  const outgoing = useCall(payoutCalls.outgoing);
  const all = { query: {} };
  const waiting = usePagedCall(payoutCalls.transfers, all, { enabled: list === 'waiting' });
  const batches = usePagedCall(payoutCalls.batches, all, { enabled: list === 'batches' });
  const approvals = usePagedCall(payoutCalls.refundApprovals, all, {
    enabled: list === 'approvals',
  });
  const approvalCount = outgoing.data?.approvalCount;

  const labelOf = (value: OutgoingList) =>
    t(`payouts.operator.lists.${value}`) +
    (value === 'approvals' && approvalCount ? ` (${approvalCount})` : '');

  const shared = {
    gap: 8,
    empty: <EmptyState icon="file-tray-outline" title={t(`payouts.operator.empty.${list}`)} />,
    header: (
      <View className="gap-4 p-4 pb-2">
        <QueryState query={outgoing} skeleton={<PanelSkeleton rows={3} />}>
          {(data) => (
            <ExportPanel
              outgoing={data}
              onExported={onOpenBatch}
              onShowBatches={() => setList('batches')}
            />
          )}
        </QueryState>
        <SegmentedTabs
          options={outgoingLists.map((value) => ({ value, label: labelOf(value) }))}
          value={list}
          onChange={setList}
        />
      </View>
    ),
  };

  if (list === 'waiting') {
    return (
      <PagedList
        {...shared}
        query={waiting}
        renderItem={(item) => <TransferRow transfer={item} />}
      />
    );
  }
  if (list === 'batches') {
    return (
      <PagedList
        {...shared}
        query={batches}
        renderItem={(item) => <BatchRow batch={item} onPress={() => onOpenBatch(item.id)} />}
      />
    );
  }
  return (
    <PagedList
      {...shared}
      query={approvals}
      renderItem={(item) => <ApprovalRow key={item.refundId} approval={item} />}
    />
  );
}
