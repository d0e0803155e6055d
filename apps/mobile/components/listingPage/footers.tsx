import type { ListingCard } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FavouriteButton } from '@/components/listings/FavouriteButton';
import { Button } from '@/components/ui';
import { useDeleteListing } from '@/hooks/listings/useDeleteListing';
import { useGoBack } from '@/hooks/useGoBack';

export function BuyerFooter({ listing: { id, status, category } }: { listing: ListingCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-end gap-3">
      <FavouriteButton listingId={id} />
      {status === 'active' ? (
        <Button
          label={t('sell.page.buyNow')}
          onPress={() => navigation.navigate('Checkout', { listingId: id })}
          className="flex-1"
        />
      ) : (
        <Button
          variant="secondary"
          label={t('sell.page.removed.browse')}
          onPress={() => navigation.navigate('Category', { category })}
          className="flex-1"
        />
      )}
    </View>
  );
}

export function OwnerFooter({ listing }: { listing: ListingCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteListing(useGoBack());
  return (
    <View className="flex-row gap-3">
      <Button
        variant="neutral"
        icon="trash-outline"
        label={t('common.delete')}
        loading={deletion.pending}
        onPress={() => deletion.ask(listing)}
        className="flex-1"
      />
      <Button
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ListingForm', { editId: listing.id })}
        className="flex-1"
      />
      {deletion.dialog}
    </View>
  );
}
