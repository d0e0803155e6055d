import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FadeIn, StepHeading, StepScreen } from '@/components/ui';
import type { ApplicationSteps } from '@/hooks/verification/useApplicationSteps';

export interface StepProps {
  flow: ApplicationSteps;
}

interface StepFrameProps extends StepProps {
  heading: string;
  intro?: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepFrame({ flow, heading, intro, footer, children }: StepFrameProps) {
  const { t } = useTranslation();
  return (
    <StepScreen
      title={t('sellers.verification.title')}
      labels={flow.steps.map((step) => t(`sellers.verification.steps.${step}`))}
      current={flow.position}
      onBack={flow.back}
      footer={footer}
    >
      <FadeIn>
        <View className="gap-4">
          <StepHeading title={heading}>{intro}</StepHeading>
          {children}
        </View>
      </FadeIn>
    </StepScreen>
  );
}
