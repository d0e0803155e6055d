import { disputeCalls } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { DisputeCard } from '@/components/disputes/DisputeCard';
import { ConsolePage } from '@/components/operator/ConsolePage';
import { EmptyState, PagedList } from '@/components/ui';
import { usePagedCall } from '@/hooks/useCall';

export default function OperatorDisputesScreen() {
  const { t } = useTranslation();
  return (
    <ConsolePage title={t('operator.queues.disputes')} scroll={false}>
      <PagedList
        query={usePagedCall(disputeCalls.queue)}
        renderItem={(dispute) => <DisputeCard dispute={dispute} />}
        empty={
          <EmptyState icon="checkmark-done-outline" title={t('messages.dispute.queueEmpty')} />
        }
      />
    </ConsolePage>
  );
}
