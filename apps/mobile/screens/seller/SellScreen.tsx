import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DraftForm } from '@/components/listingForm/DraftForm';
import { IconButton } from '@/components/ui';
import { useAfterPublishing } from '@/hooks/listingForm/useAfterPublishing';
import { TAB_DRAFT } from '@/lib/listings/draft';

export default function SellScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DraftForm
      source={{ draftId: TAB_DRAFT }}
      onPublished={useAfterPublishing()}
      actions={
        <IconButton
          icon="storefront-outline"
          tone="inverse"
          label={t('sell.mine.title')}
          onPress={() => navigation.navigate('MyListings')}
        />
      }
    />
  );
}
