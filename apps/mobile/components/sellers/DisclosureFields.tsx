import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui';
import type { ApplicationDraft } from '@/hooks/verification/useApplicationDraft';

interface DisclosureFieldsProps<Values extends FieldValues, Checked> {
  control: Control<Values, unknown, Checked>;
  /** Where each field stands in the form. */
  nameOf: (field: keyof ApplicationDraft['disclosure']) => Path<Values>;
}

export function DisclosureFields<Values extends FieldValues, Checked>({
  control,
  nameOf,
}: DisclosureFieldsProps<Values, Checked>) {
  const { t } = useTranslation();
  const field = (name: Parameters<typeof nameOf>[0]) => ({
    control,
    name: nameOf(name),
    label: t(`sellers.disclosure.${name}`),
  });
  return (
    <>
      <FormField {...field('address')} autoComplete="street-address" />
      <FormField {...field('phone')} keyboardType="phone-pad" autoComplete="tel" />
      <FormField {...field('personInCharge')} autoCapitalize="words" />
      <FormField
        {...field('returnsTerms')}
        hint={t('sellers.disclosure.returnsTermsHint')}
        multiline
      />
    </>
  );
}
