import { payoutCalls, yuchoAccountInput, type BankAccount } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField, SubmitButton, Text } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { api } from '@/lib/api';
import { HolderField } from './HolderField';

export function YuchoFields({ onReview }: { onReview: (account: BankAccount) => void }) {
  const { t } = useTranslation();
  const { control, submit, setError, formState } = useSchemaForm(yuchoAccountInput, {
    symbol: '',
    number: '',
    holderKana: '',
  });
  useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);

  const review = submit(async (account) => {
    const { items } = await api(payoutCalls.branches, {
      params: { bankCode: account.bankCode },
      query: { q: account.branchCode },
    });
    const [branch] = items;
    if (branch) onReview({ ...account, bankName: 'ゆうちょ銀行', branch: branch.name });
    else setError('symbol', { message: 'invalid_yucho_symbol' });
  });

  return (
    <>
      <Text variant="small" tone="muted">
        {t('payouts.form.yuchoHint')}
      </Text>
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="symbol"
          placeholder="12340"
          label={t('payouts.form.yuchoSymbol')}
          inputMode="numeric"
          className="flex-1"
        />
        <FormField
          control={control}
          name="number"
          placeholder="12345671"
          label={t('payouts.form.yuchoNumber')}
          inputMode="numeric"
          className="flex-1"
        />
      </View>
      <HolderField control={control} name="holderKana" />
      <SubmitButton control={control} label={t('payouts.form.review')} onPress={review} />
    </>
  );
}
