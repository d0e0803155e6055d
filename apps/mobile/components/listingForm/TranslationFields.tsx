import { listingLimits } from '@marketplace/contract';
import { Fragment } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui';
import type { FieldGroupProps } from '@/hooks/listingForm/useDraftEditor';
import { hasAnyValue, otherLanguages } from '@/lib/listings/listingForm';
import { Folded } from './Folded';

export function TranslationFields({ control }: FieldGroupProps) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const [original, translations] = useWatch({ control, name: ['language', 'translations'] });
  const others = otherLanguages(original);
  return (
    <Folded
      icon="language-outline"
      title={t('listingForm.fields.translations')}
      hint={t('listingForm.translationsHint')}
      startsOpen={others.some((language) => hasAnyValue(translations[language]))}
      hasError={Boolean(errors.translations)}
    >
      {others.map((code) => {
        const language = t(`common.language.${code}`);
        return (
          <Fragment key={code}>
            <FormField
              control={control}
              name={`translations.${code}.title`}
              label={t('listingForm.titleIn', { language })}
              limit={listingLimits.titleLength}
            />
            <FormField
              multiline
              control={control}
              name={`translations.${code}.description`}
              label={t('listingForm.descriptionIn', { language })}
              limit={listingLimits.descriptionLength}
            />
          </Fragment>
        );
      })}
    </Folded>
  );
}
