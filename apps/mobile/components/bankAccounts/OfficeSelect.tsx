import { payoutCalls, type BankOffice } from '@marketplace/contract';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/ui';
import { useCall } from '@/hooks/useCall';

interface OfficeProps {
  value: BankOffice | undefined;
  onChange: (office: BankOffice) => void;
  error?: string;
}

interface OfficeSelectProps extends OfficeProps {
  label: string;
  hint?: string;
  disabled?: boolean;
  matches: UseQueryResult<{ items: BankOffice[] }>;
  onSearch: (text: string) => void;
}

const nameOf = ({ name, romaji }: BankOffice) => `${name} · ${romaji}`;

function OfficeSelect({ value, onChange, error, matches, ...select }: OfficeSelectProps) {
  const offices = matches.data?.items ?? [];
  return (
    <Select
      {...select}
      options={offices.map(({ code, name, romaji }) => ({
        value: code,
        label: name,
        description: `${romaji} · ${code}`,
      }))}
      value={value?.code}
      valueLabel={value && nameOf(value)}
      onChange={(code) => offices.filter((office) => office.code === code).forEach(onChange)}
      error={error ?? matches.error}
    />
  );
}

export function BankSelect(props: OfficeProps) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const matches = useCall(
    payoutCalls.banks,
    { query: { q } },
    { placeholderData: keepPreviousData },
  );
  return (
    <OfficeSelect
      {...props}
      label={t('payouts.form.bank')}
      hint={t('payouts.form.bankHint')}
      matches={matches}
      onSearch={setQ}
    />
  );
}

export function BranchSelect({ bankCode, ...props }: OfficeProps & { bankCode: string }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const matches = useCall(
    payoutCalls.branches,
    { params: { bankCode }, query: { q } },
    { enabled: bankCode !== '', placeholderData: keepPreviousData },
  );
  return (
    <OfficeSelect
      {...props}
      label={t('payouts.form.branch')}
      disabled={bankCode === ''}
      matches={matches}
      onSearch={setQ}
    />
  );
}
