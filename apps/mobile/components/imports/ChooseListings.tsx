import { importLimits, sellerCalls, type ImportListing } from '@marketplace/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, ErrorText, PagedList, StepHeading, Text } from '@/components/ui';
import { usePagedCall } from '@/hooks/useCall';
import { ListingChoice } from './ListingChoice';

interface ChooseListingsProps {
  chosen: ImportListing[];
  onChange: (chosen: ImportListing[]) => void;
}

const isUnasked = ({ importStatus }: ImportListing) =>
  importStatus !== 'approved' && importStatus !== 'pending';

export function ChooseListings({ chosen, onChange }: ChooseListingsProps) {
  const { t } = useTranslation();
  const query = usePagedCall(sellerCalls.importListings, {
    query: { limit: importLimits.listingsAtOnce },
  });
  const isChosen = ({ id }: ImportListing) => chosen.some((other) => other.id === id);
  const chooseAll = useMutation({
    async mutationFn() {
      let { data, hasNextPage } = query;
      while (hasNextPage)
        ({ data, hasNextPage } = await query.fetchNextPage({ throwOnError: true }));
      return data?.pages.flatMap(({ items }) => items.filter(isUnasked)) ?? [];
    },
    onSuccess: (listings) => onChange(listings),
  });

  const header = (
    <View className="gap-1 px-4 pt-4">
      <StepHeading title={t('sellers.imports.chooseHeading')}>
        {t('sellers.imports.intro')}
      </StepHeading>
      <View className="min-h-11 flex-row items-center justify-between">
        <Text variant="label">{t('sellers.imports.chosen', { number: chosen.length })}</Text>
        {(query.hasNextPage || query.items.filter(isUnasked).length > 1) && (
          <Button
            variant="ghost"
            size="small"
            className="shrink"
            label={t('sell.mine.badge.chooseAll')}
            loading={chooseAll.isPending}
            onPress={chooseAll.mutate}
          />
        )}
      </View>
      <ErrorText error={chooseAll.error} />
    </View>
  );

  return (
    <PagedList
      query={query}
      header={header}
      gap={8}
      extraData={chosen}
      keyExtractor={({ id }) => id}
      empty={<EmptyState icon="pricetags-outline" title={t('sellers.imports.noListings')} />}
      renderItem={(listing) => (
        <ListingChoice
          listing={listing}
          chosen={isChosen(listing)}
          onToggle={() =>
            onChange(
              isChosen(listing)
                ? chosen.filter(({ id }) => id !== listing.id)
                : [...chosen, listing],
            )
          }
        />
      )}
    />
  );
}
