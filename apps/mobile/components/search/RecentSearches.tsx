import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Panel, Text } from '@/components/ui';
import { useFilterLabels } from '@/hooks/search/useFilterLabels';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';
import { changeHistory, type RecentSearch } from '@/lib/search/history';
import { SearchRow } from './SearchRow';

export function RecentSearches({ onSearch }: { onSearch: (search: RecentSearch) => void }) {
  const { t } = useTranslation();
  const searches = useRecentSearches();
  const filterLabels = useFilterLabels();

  return (
    <Panel padded={false} className="pb-2">
      <View className="min-h-12 flex-row items-center pl-4 pt-1">
        <Text role="heading" variant="heading" className="flex-1">
          {t('browse.history.title')}
        </Text>
        {searches.length > 0 && (
          <Button
            variant="ghost"
            size="small"
            label={t('browse.history.clear')}
            onPress={() => changeHistory({ kind: 'clear' })}
          />
        )}
      </View>
      {searches.length === 0 ? (
        <Text variant="small" tone="muted" className="px-4 pb-2">
          {t('browse.history.empty')}
        </Text>
      ) : (
        <View role="list" aria-label={t('browse.history.title')}>
          {searches.map(({ query, filters }) => (
            <SearchRow
              key={query}
              icon="time-outline"
              text={query}
              details={filterLabels(filters).map(({ label }) => label)}
              onPress={() => onSearch({ query, filters })}
              action={
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('browse.history.delete', { query })}
                  onPress={() => changeHistory({ kind: 'forget', query })}
                />
              }
            />
          ))}
        </View>
      )}
    </Panel>
  );
}
