import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, StatusChip, Text } from '@/components/ui';
import { useConfirmDiscard } from '@/hooks/listingForm/useConfirmDiscard';
import { useFormat } from '@/hooks/useFormat';
import { TAB_DRAFT, type Draft } from '@/lib/listings/draft';
import { RowFrame } from './RowFrame';

export function DraftRow({ draft, onDiscard }: { draft: Draft; onDiscard: () => unknown }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const title = draft.values.title.trim() || t('sell.mine.untitled');
  const cover = draft.photos[0]?.uri ?? draft.photos[0]?.url;
  const kind = draft.editing ? 'edit' : 'new';

  async function discard() {
    if (await confirmDiscard(draft)) await onDiscard();
  }

  return (
    <RowFrame
      cover={cover}
      title={title}
      language={draft.values.language}
      onPress={() =>
        draft.id === TAB_DRAFT
          ? navigation.navigate('Tabs', { screen: 'Sell' }, { pop: true })
          : navigation.navigate('ListingForm', { draftId: draft.id })
      }
      action={
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={t('sell.mine.discardNamed', { title })}
          onPress={discard}
        />
      }
      facts={
        <>
          <Text variant="small" tone="muted">
            {format.dayAndTime(new Date(draft.savedAt))}
          </Text>
          <StatusChip tone="info" label={t(`sell.mine.localDraft.${kind}`)} />
        </>
      }
    />
  );
}
