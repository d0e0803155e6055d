import { useTranslation } from 'react-i18next';
import { DemoAccounts } from '@/components/sandbox/DemoAccounts';
import { SandboxClock } from '@/components/sandbox/SandboxClock';
import { SandboxMail } from '@/components/sandbox/SandboxMail';
import { EmptyState, QueryState, Screen } from '@/components/ui';
import { useServerMode } from '@/hooks/useSandbox';

export default function SandboxScreen() {
  const { t } = useTranslation();
  const server = useServerMode();
  return (
    <Screen title={t('account.sandbox.title')}>
      <QueryState query={server}>
        {({ mode }) =>
          mode === 'sandbox' ? (
            <>
              <DemoAccounts />
              <SandboxClock />
              <SandboxMail />
            </>
          ) : (
            <EmptyState icon="flask-outline" title={t('common.errors.not_found')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
