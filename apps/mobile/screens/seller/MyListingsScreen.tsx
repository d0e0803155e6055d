import { listingCalls, listingTabs, type ListingTab } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionsSheet } from '@/components/myListings/ActionsSheet';
import { DraftRow } from '@/components/myListings/DraftRow';
import { ListingRow } from '@/components/myListings/ListingRow';
import { Overview } from '@/components/myListings/Overview';
import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchBox,
  SegmentedTabs,
} from '@/components/ui';
import { useLocalDrafts } from '@/hooks/listings/useLocalDrafts';
import { useCall, usePagedCall } from '@/hooks/useCall';
import { useFormat } from '@/hooks/useFormat';

const SEARCH_FROM = 10;

export default function MyListingsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [tab, setTab] = useState<ListingTab>('active');
  const [chosenId, setChosenId] = useState<string>();
  const summary = useCall(listingCalls.summary, {}, { keepOffline: true }).data;
  const [text, setText] = useState('');
  const q = text.trim() || undefined;
  const query = usePagedCall(
    listingCalls.mine,
    { query: { tab, q } },
    { keepOffline: !q, keepPrevious: Boolean(q) },
  );
  const local = useLocalDrafts();
  const drafts = tab === 'draft' && !q ? local.drafts : [];
  const chosen = query.items.find(({ id }) => id === chosenId);
  const sell = () => navigation.navigate('Tabs', { screen: 'Sell' }, { pop: true });

  const tabs = listingTabs.map((value) => {
    const count = (summary?.counts[value] ?? 0) + (value === 'draft' ? local.drafts.length : 0);
    return {
      value,
      label: `${t(`common.listingStatus.${value}`)}\n${summary ? format.count(count) : '–'}`,
    };
  });

  return (
    <Screen
      title={t('sell.mine.title')}
      scroll={false}
      actions={
        <IconButton icon="add" tone="brand" label={t('listingForm.title.new')} onPress={sell} />
      }
    >
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={(listing) => (
          <ListingRow listing={listing} onActions={() => setChosenId(listing.id)} />
        )}
        header={
          <View className="gap-3 px-4 pb-1.5 pt-4">
            <Overview summary={summary} />
            <SegmentedTabs options={tabs} value={tab} onChange={setTab} />
            {(text !== '' || (summary?.counts[tab] ?? 0) > SEARCH_FROM) && (
              <SearchBox label={t('sell.mine.search')} value={text} onChangeText={setText} />
            )}
            {drafts.map((draft) => (
              <DraftRow key={draft.id} draft={draft} onDiscard={() => local.remove(draft)} />
            ))}
          </View>
        }
        empty={
          drafts.length === 0 && (
            <EmptyState
              icon="pricetag-outline"
              title={t(q ? 'common.noMatches' : `sell.mine.empty.${tab}`)}
              action={
                !q && (tab === 'active' || tab === 'draft')
                  ? { label: t('listingForm.title.new'), onPress: sell }
                  : undefined
              }
            />
          )
        }
      />
      {chosen && <ActionsSheet listing={chosen} onClose={() => setChosenId(undefined)} />}
    </Screen>
  );
}
