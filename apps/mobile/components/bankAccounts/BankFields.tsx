import {
  bankAccountInput,
  bankAccountTypes,
  type BankAccount,
  type BankOffice,
} from '@marketplace/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, Select, SubmitButton } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { HolderField } from './HolderField';
import { BankSelect, BranchSelect } from './OfficeSelect';

export function BankFields({ onReview }: { onReview: (account: BankAccount) => void }) {
  const { t } = useTranslation();
  const [{ bank, branch }, setOffices] = useState<{ bank?: BankOffice; branch?: BankOffice }>({});
  const { control, submit, formState } = useSchemaForm(bankAccountInput, {
    type: 'ordinary',
    number: '',
    holderKana: '',
  });
  useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);
  const bankCode = useController({ control, name: 'bankCode' });
  const branchCode = useController({ control, name: 'branchCode' });
  const type = useController({ control, name: 'type' });

  function choose(offices: { bank?: BankOffice; branch?: BankOffice }) {
    setOffices(offices);
    bankCode.field.onChange(offices.bank?.code);
    branchCode.field.onChange(offices.branch?.code ?? null);
  }

  const review = submit((account) => {
    if (bank && branch) onReview({ ...account, bankName: bank.name, branch: branch.name });
  });

  return (
    <>
      <BankSelect
        value={bank}
        onChange={(chosen) => choose({ bank: chosen })}
        error={bankCode.fieldState.error?.message}
      />
      <BranchSelect
        key={bank?.code}
        bankCode={bank?.code ?? ''}
        value={branch}
        onChange={(chosen) => choose({ bank, branch: chosen })}
        error={branchCode.fieldState.error?.message}
      />
      <Select
        label={t('payouts.form.type')}
        options={bankAccountTypes.map((value) => ({
          value,
          label: t(`common.accountType.${value}`),
        }))}
        value={type.field.value}
        onChange={type.field.onChange}
      />
      <FormField
        control={control}
        name="number"
        label={t('payouts.form.number')}
        inputMode="numeric"
      />
      <HolderField control={control} name="holderKana" />
      <SubmitButton control={control} label={t('payouts.form.review')} onPress={review} />
    </>
  );
}
