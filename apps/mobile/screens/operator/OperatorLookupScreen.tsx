import { operatorCalls } from '@marketplace/contract';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsolePage } from '@/components/operator/ConsolePage';
import { LookupResults } from '@/components/operator/LookupResults';
import { EmptyState, QueryState, SearchBox } from '@/components/ui';
import { useCall } from '@/hooks/useCall';

function LookupBox({ q }: { q: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState(q);
  return (
    <SearchBox
      label={t('operator.lookup.label')}
      value={text}
      onChangeText={setText}
      onSubmit={(q) => navigation.navigate('OperatorLookup', { q: q.trim() })}
    />
  );
}

export default function OperatorLookupScreen({
  route,
}: StaticScreenProps<{ q?: string } | undefined>) {
  const { t } = useTranslation();
  const q = route.params?.q ?? '';
  const query = useCall(operatorCalls.lookUp, { query: { q } }, { enabled: q !== '' });
  return (
    <ConsolePage title={t('operator.lookup.title')}>
      <LookupBox key={q} q={q} />
      {q ? (
        <QueryState query={query}>{(found) => <LookupResults {...found} />}</QueryState>
      ) : (
        <EmptyState icon="search-outline" title={t('operator.lookup.prompt')} />
      )}
    </ConsolePage>
  );
}
