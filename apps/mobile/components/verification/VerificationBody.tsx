import { accountCalls, SECOND, sellerCalls, type User } from '@marketplace/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '@/components/ui';
import { useCall } from '@/hooks/useCall';
import { useUser } from '@/hooks/useSession';
import { discardSentDrafts } from '@/hooks/verification/useApplicationDraft';
import { invalidate } from '@/lib/api';
import { ApplicationForm } from './ApplicationForm';
import { ApplicationStatus } from './ApplicationStatus';

function Verification({ user }: { user: User }) {
  const { t } = useTranslation();
  const [applying, setApplying] = useState(false);
  const query = useCall(
    sellerCalls.myVerification,
    {},
    {
      refetchInterval: ({ state }) => state.data?.verification?.status === 'pending' && 15 * SECOND,
    },
  );
  const last = query.data?.verification ?? null;
  const status = last?.status;

  // A decision changes what the account may do.
  useEffect(() => {
    if (status) void invalidate([accountCalls.me]);
  }, [status]);

  const lastId = last?.id;
  useEffect(() => {
    if (lastId) void discardSentDrafts(user.id, lastId);
  }, [user.id, lastId]);

  if (!last && user.verificationStatus === 'none') {
    return <ApplicationForm last={null} upgrading={false} />;
  }
  if (applying && status !== 'pending') {
    const upgrading = user.verificationStatus === 'approved';
    return <ApplicationForm last={last} upgrading={upgrading} onLeave={() => setApplying(false)} />;
  }
  return (
    <Screen title={t('sellers.verification.title')}>
      <QueryState query={query}>
        {() => <ApplicationStatus user={user} last={last} onApply={() => setApplying(true)} />}
      </QueryState>
    </Screen>
  );
}

/** The whole Verification screen, which the Sell tab also shows until the user is verified. */
export function VerificationBody() {
  const user = useUser();
  return user && <Verification key={user.id} user={user} />;
}
