import { operatorCalls, type LogEntry } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsolePage } from '@/components/operator/ConsolePage';
import { FilterRow } from '@/components/operator/FilterRow';
import { EmptyState, ListRow, PagedList, Panel } from '@/components/ui';
import { useReasonText } from '@/hooks/reasons/useReasonText';
import { usePagedCall } from '@/hooks/useCall';
import { useFormat } from '@/hooks/useFormat';
import { usePersonName } from '@/hooks/usePersonName';

const filters = ['decisions', 'views'] as const;

function Entry({ operator, action, subjectType, subjectId, subjectName, reason, at }: LogEntry) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const reasonText = useReasonText();
  const nameOf = usePersonName();
  const who = operator ? nameOf(operator) : t('operator.log.commandLine');
  const lookUp = () => navigation.navigate('OperatorLookup', { q: subjectId });
  const openers: Record<string, () => void> = {
    user: lookUp,
    listing: lookUp,
    order: () => navigation.navigate('Order', { id: subjectId }),
    batch: () => navigation.navigate('OperatorPayouts', { batch: subjectId }),
    dispute: () => navigation.navigate('Dispute', { id: subjectId }),
  };
  return (
    <Panel padded={false}>
      <ListRow
        title={t(`operator.log.actions.${action}`, { defaultValue: action })}
        subtitle={[
          [subjectName, reason && reasonText(reason)].filter(Boolean).join(' · '),
          `${who} · ${format.dayAndTime(at)}`,
        ]
          .filter(Boolean)
          .join('\n')}
        onPress={openers[subjectType]}
      />
    </Panel>
  );
}

export default function OperatorLogScreen() {
  const { t } = useTranslation();
  const [only, setOnly] = useState<(typeof filters)[number]>('decisions');
  const query = usePagedCall(operatorCalls.log, { query: { only } });
  const options = filters.map((value) => ({
    value,
    label: t(`operator.log.filters.${value}`),
  }));
  return (
    <ConsolePage title={t('operator.log.title')} scroll={false}>
      <PagedList
        query={query}
        gap={8}
        header={<FilterRow options={options} value={only} onChange={setOnly} />}
        keyExtractor={({ id }) => id}
        renderItem={(entry) => <Entry {...entry} />}
        empty={<EmptyState icon="list-outline" title={t('operator.log.empty')} />}
      />
    </ConsolePage>
  );
}
