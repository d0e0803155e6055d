import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInFlow } from '@/components/signIn/SignInFlow';
import { EmptyState, Screen, useIsTab } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { GuardedUser, useUser } from '@/hooks/useSession';

export type ScreenAccess = 'anyone' | 'user' | 'operator';

/** A guest signs in where the screen will be, so nothing has to remember the way back. */
export function Guard({ access, children }: { access: ScreenAccess; children: ReactNode }) {
  const { t } = useTranslation();
  const user = useUser();
  const isTab = useIsTab();
  const goBack = useGoBack();

  if (access === 'anyone') return children;
  if (!user) return <SignInFlow onClose={isTab ? undefined : goBack} />;
  if (access === 'operator' && user.role !== 'operator') {
    return (
      <Screen title="">
        <EmptyState icon="lock-closed-outline" title={t('common.operatorsOnly')} />
      </Screen>
    );
  }
  return (
    <GuardedUser key={user.id} value={user}>
      {children}
    </GuardedUser>
  );
}
