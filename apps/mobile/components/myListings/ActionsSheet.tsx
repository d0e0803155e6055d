import { listingCalls, type Listing } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText, ListRow, Sheet, toast } from '@/components/ui';
import { useDeleteListing } from '@/hooks/listings/useDeleteListing';
import { useAction } from '@/hooks/useCall';
import { invalidate } from '@/lib/api';
import { RestockForm } from './RestockForm';

export function ActionsSheet({ listing, onClose }: { listing: Listing; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [restocking, setRestocking] = useState(false);
  const deletion = useDeleteListing(onClose);
  const { id, version, paused, status } = listing;
  const pausing = useAction(listingCalls.edit, {
    onSuccess: (edited) => {
      toast(t(edited.paused ? 'sell.mine.paused' : 'sell.mine.resumed'));
      onClose();
    },
    onError: () => void invalidate([listingCalls.mine]),
  });

  function openForm(source: { editId: string } | { similarToId: string }) {
    onClose();
    navigation.navigate('ListingForm', source);
  }

  function togglePause() {
    if (!pausing.isPending) pausing.mutate({ params: { id }, body: { version, paused: !paused } });
  }

  return (
    <Sheet open title={listing.title} onClose={onClose}>
      {restocking ? (
        <RestockForm listing={listing} onDone={onClose} />
      ) : (
        <View className="-mx-4">
          <ListRow
            icon="create-outline"
            title={t('common.edit')}
            onPress={() => openForm({ editId: id })}
          />
          <ListRow
            icon="cube-outline"
            title={t('sell.mine.restock')}
            onPress={() => setRestocking(true)}
          />
          {status !== 'draft' && (
            <ListRow
              icon={paused ? 'play-outline' : 'pause-outline'}
              title={t(paused ? 'sell.mine.resume' : 'sell.mine.pause')}
              onPress={togglePause}
            />
          )}
          <ErrorText error={pausing.error} className="px-4" />
          <ListRow
            icon="copy-outline"
            title={t('sell.mine.similar')}
            onPress={() => openForm({ similarToId: id })}
          />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('common.delete')}
            onPress={() => deletion.ask(listing)}
          />
        </View>
      )}
      {deletion.dialog}
    </Sheet>
  );
}
