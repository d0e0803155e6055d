import type { BankAccount, Payment } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { CopyRow, Divider, Notice, Panel, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { PayerNamePicture } from './PayerNamePicture';

interface BankInstructionsProps {
  account: BankAccount;
  referenceCode: string;
  payment: Payment;
}

export function BankInstructions({ account, referenceCode, payment }: BankInstructionsProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.payments' });
  const format = useFormat();
  const { receivedJpy, missingJpy } = payment;
  return (
    <Panel title={t('bank.title')}>
      {receivedJpy > 0 && (
        <Notice
          tone="warning"
          message={t('bank.partPaid', {
            received: format.yen(receivedJpy),
            missing: format.yen(missingJpy),
          })}
        />
      )}
      <CopyRow label={t('amount')} value={format.yen(missingJpy)} copyText={String(missingJpy)} />
      <CopyRow
        label={t('bank.bank')}
        value={`${account.bankName} (${account.bankCode})`}
        copyText={account.bankName}
      />
      <CopyRow
        label={t('bank.branch')}
        value={`${account.branch} (${account.branchCode})`}
        copyText={account.branch}
      />
      <CopyRow
        label={`${t('bank.number')} · ${t(`bank.types.${account.type}`)}`}
        value={account.number}
      />
      <CopyRow
        label={t('bank.holder')}
        value={account.holderKana.normalize('NFKC')}
        copyText={account.holderKana}
      />
      <Divider />
      <Text variant="label">{t('bank.whereTitle')}</Text>
      <CopyRow label={t('bank.reference')} value={referenceCode} />
      <PayerNamePicture referenceCode={referenceCode} />
      <Text variant="small">{t('bank.where')}</Text>
      <Text variant="small" tone="muted">
        {t('bank.delay')}
      </Text>
    </Panel>
  );
}
