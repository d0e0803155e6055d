import { useNavigation } from '@react-navigation/native';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotosField } from '@/components/photos/PhotosField';
import { Button, Notice, useIsTab } from '@/components/ui';
import type { DraftEditor } from '@/hooks/listingForm/useDraftEditor';
import { useSignedInUser } from '@/hooks/useSession';
import { CategoryChoice } from './CategoryChoice';

export function PhotosStep({ editor, checked }: { editor: DraftEditor; checked: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photos, form } = editor;
  const { isSubmitted } = useFormState({ control: form.control });
  const category = useWatch({ control: form.control, name: 'category' });
  const hasCatalogue = useSignedInUser().sellerType === 'business' && !editor.started;
  const isTab = useIsTab();
  const showErrors = checked || isSubmitted;

  return (
    <View className="gap-5 px-4 pb-6">
      <PhotosField
        ordered
        label={t('listingForm.fields.photos')}
        hint={t(photos.items.length > 1 ? 'listingForm.arrangeHint' : 'listingForm.photosHint')}
        error={showErrors && photos.items.length === 0 && 'photo_required'}
        photos={photos}
        onPicking={editor.setPicking}
      />
      <CategoryChoice
        value={category}
        error={showErrors && !category && t('listingForm.chooseCategory')}
        onChange={(chosen) => form.setValue('category', chosen)}
      />
      {category && (
        <Notice
          tone="warning"
          title={t('listingForm.prohibited.title')}
          message={t(`listingForm.prohibited.${category}`)}
        >
          <Button
            variant="ghost"
            size="small"
            label={t('listingForm.prohibited.more')}
            onPress={() => navigation.navigate('Help', { topic: 'prohibited' })}
            className="-mb-2 -ml-4 self-start"
          />
        </Notice>
      )}
      {isTab && hasCatalogue && (
        <Button
          variant="neutral"
          icon="grid-outline"
          label={t('sheets.title')}
          onPress={() => navigation.navigate('ListingSheet')}
        />
      )}
    </View>
  );
}
