import { waitsForAccount, type Order, type RefundStatus } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DetailRow, Section, StatusChip, Text } from '@/components/ui';
import type { Tint } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

const tints: Record<RefundStatus, Tint> = {
  needs_details: 'warning',
  needs_approval: 'info',
  due: 'info',
  sent: 'success',
  failed: 'danger',
};

export function Refunds({ order: { refunds, actions } }: { order: Order }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'payments.refunds' });
  const format = useFormat();
  const navigation = useNavigation();
  if (refunds.length === 0) return null;
  return (
    <Section title={t('title')}>
      {refunds.map((refund) => (
        <View key={refund.id} className="gap-1.5">
          <DetailRow
            strong
            label={t(`reasons.${refund.reason}`)}
            value={format.yen(refund.amountJpy)}
          />
          <StatusChip tone={tints[refund.status]} label={t(`statuses.${refund.status}`)} />
          <Text variant="small" tone="muted">
            {refund.status === 'sent' && refund.sentAt
              ? t('sentOn', { day: format.day(refund.sentAt) })
              : t(`routes.${refund.route}`)}
          </Text>
          {actions.includes('give_refund_account') && waitsForAccount(refund) && (
            <Button
              label={t(refund.status === 'failed' ? 'fixAccount' : 'giveAccount')}
              onPress={() => navigation.navigate('RefundAccount', { refundId: refund.id })}
            />
          )}
        </View>
      ))}
    </Section>
  );
}
