import type { accountCalls, Answer } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Notice, Panel } from '@/components/ui';

export function DeletionBlockers({
  openOrders,
  needsPayoutAccount,
}: Answer<typeof accountCalls.deletionCheck>) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      {openOrders.length > 0 && (
        <>
          <Notice tone="warning" message={t('account.errors.account_has_open_orders')} />
          <Panel padded={false}>
            {openOrders.map(({ id, title }) => (
              <ListRow
                key={id}
                icon="receipt-outline"
                title={title}
                onPress={() => navigate('Order', { id })}
              />
            ))}
          </Panel>
        </>
      )}
      {needsPayoutAccount && (
        <Notice tone="warning" message={t('account.deletion.needsPayoutAccount')}>
          <Button
            variant="neutral"
            size="small"
            label={t('payouts.account.title')}
            onPress={() => navigate('PayoutAccount')}
          />
        </Notice>
      )}
    </>
  );
}
