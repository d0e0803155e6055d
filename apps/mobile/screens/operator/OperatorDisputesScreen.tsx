import { disputeCalls } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { DisputeCard } from '@/components/disputes/DisputeCard';
import { EmptyState, PagedList, Screen } from '@/components/ui';
import { usePagedCall } from '@/hooks/useCall';

export default function OperatorDisputesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('operator.queues.disputes')} scroll={false}>
      <PagedList
        query={usePagedCall(disputeCalls.queue)}
        renderItem={(dispute) => <DisputeCard dispute={dispute} />}
        empty={
          <EmptyState icon="checkmark-done-outline" title={t('messages.dispute.queueEmpty')} />
        }
      />
    </Screen>
  );
}
