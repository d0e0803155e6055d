import { sellerCalls, type VerificationQueueItem } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsolePage } from '@/components/operator/ConsolePage';
import { FilterRow } from '@/components/operator/FilterRow';
import { Avatar, EmptyState, ListRow, PagedList, Panel, StatusChip } from '@/components/ui';
import { usePagedCall } from '@/hooks/useCall';
import { useFormat } from '@/hooks/useFormat';

const filters = ['all', 'identity', 'import'] as const;

function Case({ id, kind, applicant, listingCount, submittedAt }: VerificationQueueItem) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isImport = kind === 'import';
  const count = isImport
    ? `\n${t('operator.verifications.listingCount', { number: listingCount })}`
    : '';
  return (
    <Panel padded={false}>
      <ListRow
        leading={<Avatar person={applicant} />}
        title={applicant.displayName}
        subtitle={format.dayAndTime(submittedAt) + count}
        trailing={
          <StatusChip
            tone={isImport ? 'gold' : 'info'}
            label={t(
              isImport ? 'operator.verifications.filters.import' : `common.sellerType.${kind}`,
            )}
          />
        }
        onPress={() =>
          navigation.navigate(isImport ? 'OperatorImport' : 'OperatorVerification', { id })
        }
      />
    </Panel>
  );
}

export default function OperatorVerificationsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const query = usePagedCall(sellerCalls.queue, {
    query: { only: filter === 'all' ? undefined : filter },
  });
  const options = filters.map((value) => ({
    value,
    label: t(`operator.verifications.filters.${value}`),
  }));
  return (
    <ConsolePage title={t('operator.queues.verifications')} scroll={false}>
      <PagedList
        query={query}
        gap={8}
        header={<FilterRow options={options} value={filter} onChange={setFilter} />}
        keyExtractor={({ id }) => id}
        renderItem={(item) => <Case {...item} />}
        empty={<EmptyState icon="checkmark-done-outline" title={t('operator.nothingWaiting')} />}
      />
    </ConsolePage>
  );
}
