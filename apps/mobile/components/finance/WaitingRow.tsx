import { payoutCalls, type WaitingMoney } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountFormWithCode } from '@/components/bankAccounts/BankAccountForm';
import { ListRow, Panel, Sheet, Text } from '@/components/ui';
import { useAction } from '@/hooks/useCall';
import { useFormat } from '@/hooks/useFormat';

const icons = {
  payout: 'paper-plane-outline',
  refund: 'arrow-undo-outline',
  return: 'arrow-undo-outline',
  balance: 'wallet-outline',
  suspense: 'help-outline',
  reversal: 'swap-horizontal-outline',
} as const;

function DepartedAccountSheet({ sellerId, onClose }: { sellerId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const save = useAction(payoutCalls.setDepartedAccount, { onSuccess: onClose });
  return (
    <Sheet open tall onClose={onClose} title={t('payouts.account.fix')}>
      <Text tone="muted">{t('payouts.finance.departedHint')}</Text>
      <AccountFormWithCode
        onSave={(body) => save.mutateAsync({ params: { id: sellerId }, body })}
      />
    </Sheet>
  );
}

export function WaitingRow({ money }: { money: WaitingMoney }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [correcting, setCorrecting] = useState(false);
  const { kind, reason, orderId, userId } = money;

  /** Leads to where an operator can move the money on, or else to its order. */
  function nextStep() {
    if (kind === 'suspense') return () => navigation.navigate('OperatorSuspense');
    if (kind === 'reversal') return () => navigation.navigate('OperatorReversals');
    if (['export', 'bank_result', 'approval'].includes(reason)) {
      return () => navigation.navigate('OperatorPayouts');
    }
    if (money.departed && ['no_account', 'account_problem'].includes(reason)) {
      return () => setCorrecting(true);
    }
    return orderId ? () => navigation.navigate('Order', { id: orderId }) : undefined;
  }

  const name = money.departed ? t('common.deletedUser') : money.name;
  const since = t('payouts.finance.since', { day: format.day(money.since) });
  return (
    <Panel padded={false}>
      <ListRow
        icon={icons[kind]}
        title={[t(`payouts.kinds.${kind}`), name].filter(Boolean).join(' · ')}
        subtitle={`${t(`payouts.finance.reasons.${reason}`)} · ${since}`}
        trailing={<Text variant="heading">{format.yen(money.amountJpy)}</Text>}
        onPress={nextStep()}
      />
      {correcting && userId && (
        <DepartedAccountSheet sellerId={userId} onClose={() => setCorrecting(false)} />
      )}
    </Panel>
  );
}
