import { readHolderName } from '@marketplace/contract';
import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui';

export function HolderField<Values extends FieldValues, Checked>({
  control,
  name,
}: {
  control: Control<Values, unknown, Checked>;
  name: Path<Values>;
}) {
  const { t } = useTranslation();
  const converted = readHolderName(String(useWatch({ control, name })));
  return (
    <FormField
      control={control}
      name={name}
      label={t('payouts.form.holder')}
      hint={
        converted ? t('payouts.form.converted', { name: converted }) : t('payouts.form.holderHint')
      }
      autoCorrect={false}
      autoComplete="off"
    />
  );
}
