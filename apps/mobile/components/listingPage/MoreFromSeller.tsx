import { searchCalls, type ListingCard as Card } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ListingCard } from '@/components/listings/ListingCard';
import { Text } from '@/components/ui';
import { useCall } from '@/hooks/useCall';

export function MoreFromSeller({ listing }: { listing: Card }) {
  const { t } = useTranslation();
  const { data } = useCall(searchCalls.listings, {
    query: { sellerId: listing.sellerId, limit: 9 },
  });
  const others = data?.items.filter(({ id }) => id !== listing.id) ?? [];
  if (others.length === 0) return null;
  return (
    <View className="gap-3 pb-6">
      <Text role="heading" variant="heading" className="px-4">
        {t('sell.page.moreFromSeller')}
      </Text>
      <ScrollView horizontal contentContainerClassName="gap-3 px-4">
        {others.map((other) => (
          <View key={other.id} className="w-40">
            <ListingCard listing={other} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
