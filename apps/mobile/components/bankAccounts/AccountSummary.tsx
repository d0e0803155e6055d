import type { BankAccount } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow } from '@/components/ui';

export function AccountSummary({ account }: { account: BankAccount }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <DetailRow label={t('payouts.form.bank')} value={account.bankName} />
      <DetailRow
        label={t('payouts.form.branch')}
        value={`${account.branch} (${account.branchCode})`}
      />
      <DetailRow label={t('payouts.form.type')} value={t(`common.accountType.${account.type}`)} />
      <DetailRow label={t('payouts.form.number')} value={account.number} />
      <DetailRow label={t('payouts.form.holder')} value={account.holderKana} />
    </View>
  );
}

export const describeAccount = ({ bankName, branch, number }: BankAccount): string =>
  `${bankName} · ${branch} · ${number}`;
