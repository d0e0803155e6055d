import { payoutCalls } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SavedAccount } from '@/components/bankAccounts/SavedAccount';
import { EmptyState, Notice, PanelSkeleton, QueryState, Screen } from '@/components/ui';
import { useAction, useCall } from '@/hooks/useCall';
import { useSignedInUser } from '@/hooks/useSession';

export default function PayoutAccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSeller = useSignedInUser().sellerType !== null;
  const query = useCall(payoutCalls.account);
  const save = useAction(payoutCalls.setAccount);

  return (
    <Screen title={t('payouts.account.title')}>
      {isSeller ? (
        <QueryState query={query} skeleton={<PanelSkeleton />}>
          {({ bankAccount, problem }) => (
            <>
              {problem ? (
                <Notice
                  tone="danger"
                  title={t('payouts.account.refused')}
                  message={t(`payouts.fix.${problem}`)}
                />
              ) : (
                <Notice icon="lock-closed-outline" message={t('payouts.account.lead')} />
              )}
              <SavedAccount
                account={bankAccount}
                needsFixing={problem !== null}
                onSave={(body) => save.mutateAsync({ body })}
              />
            </>
          )}
        </QueryState>
      ) : (
        <EmptyState
          icon="business-outline"
          title={t('payouts.errors.not_a_seller')}
          action={{
            label: t('payouts.account.verify'),
            onPress: () => navigation.navigate('Verification'),
          }}
        />
      )}
    </Screen>
  );
}
