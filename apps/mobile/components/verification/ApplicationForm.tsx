import { sellerCalls, type Verification } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/ui';
import { useApplicationDraft } from '@/hooks/verification/useApplicationDraft';
import { useApplicationSteps } from '@/hooks/verification/useApplicationSteps';
import { setCallData } from '@/lib/api';
import { haptics } from '@/lib/haptics';
import { BusinessStep } from './BusinessStep';
import { DetailsStep } from './DetailsStep';
import { IdStep } from './IdStep';
import { KindStep } from './KindStep';
import { SelfieStep } from './SelfieStep';

const screens = {
  kind: KindStep,
  details: DetailsStep,
  business: BusinessStep,
  id: IdStep,
  selfie: SelfieStep,
};

type StepsProps = Parameters<typeof useApplicationSteps>[0] & {
  onSent: (sent: Verification) => unknown;
};

function ApplicationSteps({ onSent, ...options }: StepsProps) {
  const flow = useApplicationSteps(options);
  const Step = screens[flow.steps[flow.position] ?? 'selfie'];
  return <Step flow={flow} onSent={onSent} />;
}

interface ApplicationFormProps {
  last: Verification | null;
  upgrading: boolean;
  /** Returns to the status of the last application, where there is one. */
  onLeave?: () => void;
}

export function ApplicationForm({ last, upgrading, onLeave }: ApplicationFormProps) {
  const { t } = useTranslation();
  const { query, save } = useApplicationDraft(last);

  function onSent(verification: Verification) {
    haptics.success();
    setCallData(sellerCalls.myVerification, {}, { verification });
    onLeave?.();
  }

  if (query.data) {
    return (
      <ApplicationSteps initial={query.data} onChange={save} {...{ upgrading, onLeave, onSent }} />
    );
  }
  return <PendingScreen title={t('sellers.verification.title')} query={query} />;
}
