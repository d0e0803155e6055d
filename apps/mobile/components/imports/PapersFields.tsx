import { sellerCalls } from '@marketplace/contract';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotosField } from '@/components/photos/PhotosField';
import { DayField, FormField, RadioGroup, StepHeading } from '@/components/ui';
import { NEW_PAPERS, type PapersForm } from '@/hooks/imports/usePapersForm';
import { useCall } from '@/hooks/useCall';
import { useFormat } from '@/hooks/useFormat';

const paperNumber = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

function NewPapers({ form: { control, food, photos } }: { form: PapersForm }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name: 'photoUrls' });
  const photoError = errors.photoUrls?.message;
  return (
    <>
      <FormField
        control={control}
        name="importerName"
        label={t('sellers.imports.importerName')}
        hint={t('sellers.imports.importerNameHint')}
      />
      <FormField
        {...paperNumber}
        control={control}
        name="permitNo"
        label={t('sellers.imports.permitNo')}
        hint={t('sellers.imports.permitNoHint')}
      />
      <DayField
        control={control}
        name="permitDate"
        label={t('sellers.imports.permitDate')}
        example={t('sellers.imports.permitDateExample')}
      />
      <FormField
        {...paperNumber}
        control={control}
        name="foodNotificationNo"
        label={t('sellers.imports.foodNotificationNo')}
        optional={!food}
        hint={t(food ? 'sellers.imports.foodRequired' : 'sellers.imports.foodOptional')}
      />
      <PhotosField
        label={t('sellers.imports.photos')}
        hint={t('sellers.imports.photosHint')}
        photos={photos}
        error={photoError === 'photo_required' && photos.items.length > 0 ? undefined : photoError}
      />
    </>
  );
}

export function PapersFields({ form }: { form: PapersForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  const earlier = useCall(sellerCalls.myPapers, { query: {} }).data?.items ?? [];
  return (
    <View className="gap-4">
      <StepHeading title={t('sellers.imports.papersHeading')} />
      {earlier.length > 0 && (
        <RadioGroup
          hideLabel
          label={t('sellers.imports.papersHeading')}
          options={[
            { value: NEW_PAPERS, label: t('sellers.imports.newPapers') },
            ...earlier.map(({ id, permitNo, importerName, permitDate }) => ({
              value: id,
              label: permitNo,
              description: `${importerName} · ${format.day(permitDate)}`,
            })),
          ]}
          value={form.papersId}
          onChange={form.setPapersId}
        />
      )}
      {form.papersId === NEW_PAPERS && <NewPapers form={form} />}
    </View>
  );
}
