import { cardPhotoUrl, type ListingCard as Card } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Image, StatusChip, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { serverUrl } from '@/lib/api';

export function ListingCard({ listing }: { listing: Card }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [cover] = listing.photoUrls;
  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate('Listing', { id: listing.id })}
      className="grow overflow-hidden rounded-card border border-line bg-surface active:opacity-80"
    >
      <Image
        alt=""
        recyclingKey={listing.id}
        source={cover && serverUrl(cardPhotoUrl(cover))}
        placeholder={listing.coverThumbhash ? { thumbhash: listing.coverThumbhash } : undefined}
        placeholderContentFit="cover"
        className="aspect-square w-full bg-fill"
      />
      {listing.officialImport && (
        <View className="absolute inset-x-2 top-2">
          <StatusChip tone="gold" icon="ribbon" label={t('common.officialImport')} />
        </View>
      )}
      <View className="grow justify-between gap-1 p-2.5">
        <Text variant="small" lang={listing.language} numberOfLines={2}>
          {listing.title}
        </Text>
        <Text variant="heading" weight="bold" tone="brand">
          {format.yen(listing.priceJpy)}
        </Text>
      </View>
    </Pressable>
  );
}
