import type { Reversal } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DetailRow, ListRow, Notice, Panel, SectionBand, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

export function ReversalCard({ reversal, onDecide }: { reversal: Reversal; onDecide: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { order, seller, borneBy } = reversal;
  return (
    <Panel padded={false} className="grow">
      <SectionBand title={t(`bank.reversals.kinds.${reversal.kind}`)}>
        <Text variant="small" tone="muted">
          {format.dayAndTime(reversal.createdAt)}
        </Text>
      </SectionBand>
      <ListRow
        title={order.titleSnapshot}
        subtitle={`${t('bank.order', { number: order.number })} · ${t(`common.orderStatus.${order.status}`)}`}
        onPress={() => navigation.navigate('Order', { id: order.id })}
      />
      <View className="gap-2 px-4 pb-4">
        <DetailRow
          strong
          label={t('bank.reversals.taken')}
          value={format.yen(reversal.amountJpy)}
        />
        <DetailRow
          label={t('bank.reversals.seller')}
          value={seller.deleted ? t('common.deletedUser') : seller.displayName}
        />
        {borneBy ? (
          <Notice
            tone="muted"
            icon="checkmark-circle-outline"
            title={t(`bank.reversals.bearers.${borneBy}`)}
            message={reversal.reason ?? undefined}
          />
        ) : (
          <>
            <DetailRow label={t('bank.reversals.held')} value={format.yen(reversal.heldJpy)} />
            <Button size="small" label={t('bank.reversals.decide')} onPress={onDecide} />
          </>
        )}
      </View>
    </Panel>
  );
}
