import { notificationCalls, optionalTopics } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { ErrorText, Panel, QueryState, Skeleton, SwitchRow, Text } from '@/components/ui';
import { useAction, useCall } from '@/hooks/useCall';
import { setCallData } from '@/lib/api';

export function MailToggles() {
  const { t } = useTranslation();
  const toggles = useCall(notificationCalls.toggles, {}, { keepOffline: true });
  const change = useAction(notificationCalls.setToggles, {
    invalidates: [notificationCalls.toggles],
    onSuccess: (saved) => setCallData(notificationCalls.toggles, {}, saved),
  });
  const sending = change.isPending ? change.variables.body : undefined;

  return (
    <Panel title={t('account.mail.title')}>
      <QueryState query={toggles} skeleton={<Skeleton className="h-48" />}>
        {(saved) =>
          optionalTopics.map((topic) => (
            <SwitchRow
              key={topic}
              label={t(`account.mail.topics.${topic}`)}
              value={sending?.[topic] ?? saved[topic]}
              onChange={(on) => change.mutate({ body: { [topic]: on } })}
            />
          ))
        }
      </QueryState>
      <ErrorText error={change.error} />
      <Text variant="small" tone="muted">
        {t('account.mail.always')}
      </Text>
    </Panel>
  );
}
