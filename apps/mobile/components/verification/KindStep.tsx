import { sellerTypes } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Button, Notice, RadioGroup } from '@/components/ui';
import { StepFrame, type StepProps } from './StepFrame';

const icons = { individual: 'person-outline', business: 'storefront-outline' } as const;

export function KindStep({ flow }: StepProps) {
  const { t } = useTranslation();
  return (
    <StepFrame
      flow={flow}
      heading={t('sellers.verification.kindHeading')}
      intro={t('sellers.verification.kindIntro')}
      footer={<Button label={t('common.next')} onPress={flow.next} />}
    >
      <RadioGroup
        hideLabel
        label={t('sellers.verification.steps.kind')}
        options={sellerTypes.map((value) => ({
          value,
          icon: icons[value],
          label: t(`common.sellerType.${value}`),
          description: t(`sellers.verification.kindHints.${value}`),
        }))}
        value={flow.draft.type}
        onChange={(type) => flow.change({ type })}
      />
      <Notice message={t('sellers.verification.eligibility')} />
    </StepFrame>
  );
}
