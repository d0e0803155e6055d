import { reportCalls, type ReportQueueItem } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConsolePage } from '@/components/operator/ConsolePage';
import { EmptyState, ListRow, PagedList, Panel, StatusChip, Thumbnail } from '@/components/ui';
import { usePagedCall } from '@/hooks/useCall';
import { useFormat } from '@/hooks/useFormat';

function Case({ id, title, coverUrl, status, reportCount, openedAt }: ReportQueueItem) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Panel padded={false}>
      <ListRow
        leading={<Thumbnail url={coverUrl} size={56} />}
        title={title}
        subtitle={`${t('operator.reports.count', { number: reportCount })}\n${format.dayAndTime(openedAt)}`}
        trailing={
          status !== 'active' && (
            <StatusChip tone="danger" label={t(`common.listingStatus.${status}`)} />
          )
        }
        onPress={() => navigation.navigate('OperatorReport', { id })}
      />
    </Panel>
  );
}

export default function OperatorReportsScreen() {
  const { t } = useTranslation();
  const query = usePagedCall(reportCalls.queue, { query: {} });
  return (
    <ConsolePage title={t('operator.queues.reports')} scroll={false}>
      <PagedList
        query={query}
        gap={8}
        keyExtractor={({ id }) => id}
        renderItem={(item) => <Case {...item} />}
        empty={<EmptyState icon="checkmark-done-outline" title={t('operator.nothingWaiting')} />}
      />
    </ConsolePage>
  );
}
