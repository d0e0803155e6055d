import { businessDetails, disclosureInput } from '@marketplace/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclosureFields } from '@/components/sellers/DisclosureFields';
import { Button, Divider, FormField, StepHeading } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { StepFrame, type StepProps } from './StepFrame';

const schema = businessDetails.extend({ disclosure: disclosureInput });

export function BusinessStep({ flow }: StepProps) {
  const { t } = useTranslation();
  const { change, draft } = flow;
  const { control, submit, subscribe } = useSchemaForm(schema, {
    companyName: draft.companyName,
    registrationNo: draft.registrationNo,
    disclosure: draft.disclosure,
  });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => change(values) }),
    [subscribe, change],
  );

  return (
    <StepFrame
      flow={flow}
      heading={t('sellers.verification.businessHeading')}
      footer={<Button label={t('common.next')} onPress={submit(flow.next)} />}
    >
      <FormField
        control={control}
        name="companyName"
        label={t('sellers.verification.companyName')}
        autoComplete="organization"
      />
      <FormField
        control={control}
        name="registrationNo"
        label={t('sellers.verification.registrationNo')}
        hint={t('sellers.verification.registrationNoHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Divider />
      <StepHeading title={t('sellers.disclosure.title')}>
        {t('sellers.disclosure.intro')}
      </StepHeading>
      <DisclosureFields control={control} nameOf={(field) => `disclosure.${field}` as const} />
    </StepFrame>
  );
}
