import { MINUTE, operatorCalls } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { ConsoleLinks } from '@/components/operator/ConsoleLinks';
import { QueueCards, queueCardsSkeleton } from '@/components/operator/QueueCards';
import { QueryState, Screen } from '@/components/ui';
import { useCall } from '@/hooks/useCall';

export default function ConsoleScreen() {
  const { t } = useTranslation();
  const query = useCall(operatorCalls.queues, {}, { refetchInterval: MINUTE });
  return (
    <Screen title={t('operator.title')} header="gradient">
      <QueryState query={query} skeleton={queueCardsSkeleton}>
        {(queues) => <QueueCards queues={queues} />}
      </QueryState>
      <ConsoleLinks />
    </Screen>
  );
}
