import { searchCalls, type ListingSort } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListingGrid } from '@/components/listings/ListingGrid';
import { EmptyState, Icon, Text, type IconName } from '@/components/ui';
import { usePagedCall } from '@/hooks/useCall';
import { hasFilters } from '@/lib/search/filters';
import type { RecentSearch } from '@/lib/search/history';
import { FilterChips } from './FilterChips';
import { SortTabs } from './SortTabs';

function Remark({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View role="status" className="flex-row gap-1.5 px-4 py-1">
      <View className="pt-0.5">
        <Icon name={icon} size={16} tone="muted" />
      </View>
      <Text variant="small" tone="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface SearchResultsProps {
  search: RecentSearch;
  sort: ListingSort;
  onSearch: (search: RecentSearch) => void;
  onSort: (sort: ListingSort) => void;
}

export function SearchResults({ search, sort, onSearch, onSort }: SearchResultsProps) {
  const { t } = useTranslation();
  const { query: q, filters } = search;
  const results = usePagedCall(
    searchCalls.listings,
    { query: { ...filters, q, sort } },
    { keepOffline: true },
  );
  const answer = results.items.length > 0 ? results.data?.pages[0] : undefined;
  const filtered = hasFilters(filters);

  return (
    <ListingGrid
      query={results}
      header={
        <>
          <SortTabs value={sort} onChange={onSort} />
          <FilterChips
            filters={filters}
            onChange={(left) => onSearch({ query: q, filters: left })}
          />
          {answer?.accentsIgnored && (
            <Remark icon="text-outline" text={t('browse.search.accentsIgnored', { query: q })} />
          )}
          {answer && answer.alsoSearched.length > 0 && (
            <Remark
              icon="language-outline"
              text={t('browse.search.alsoSearched', { words: answer.alsoSearched.join(' · ') })}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          icon="search-outline"
          title={t('browse.search.noMatch')}
          message={t(filtered ? 'browse.search.tryFewerFilters' : 'browse.search.tryOtherWords')}
          action={{
            label: t('browse.search.resetFilters'),
            // With no filter to drop, the words are what narrows the search.
            onPress: () => onSearch({ query: filtered ? q : '', filters: {} }),
          }}
        />
      }
    />
  );
}
