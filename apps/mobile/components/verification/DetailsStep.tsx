import { isOldEnoughToSell, personalDetails, typedDay } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Button, DayField, FormField } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { StepFrame, type StepProps } from './StepFrame';

const schema = personalDetails.extend({
  birthDate: typedDay.refine((day) => isOldEnoughToSell(day, new Date()), 'under_age'),
});

export function DetailsStep({ flow }: StepProps) {
  const { t } = useTranslation();
  const { control, submit } = useSchemaForm(schema, flow.draft);
  return (
    <StepFrame
      flow={flow}
      heading={t('sellers.verification.detailsHeading')}
      intro={t('sellers.verification.detailsIntro')}
      footer={<Button label={t('common.next')} onPress={submit(flow.next)} />}
    >
      <FormField
        control={control}
        name="legalName"
        label={t('sellers.verification.legalName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(legalName) => flow.change({ legalName })}
      />
      <DayField
        control={control}
        name="birthDate"
        label={t('sellers.verification.birthDate')}
        example={t('sellers.verification.birthDateExample')}
        onChangeText={(birthDate) => flow.change({ birthDate })}
      />
    </StepFrame>
  );
}
