import { type Dispute, disputeCalls } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { ItemSummary } from '@/components/orders/ItemSummary';
import { ShipmentSheet } from '@/components/orders/ShipmentSheet';
import { Tracking } from '@/components/orders/Tracking';
import { RefundAccountButton } from '@/components/payments/RefundAccountButton';
import { Button, Notice, Panel, StatusChip } from '@/components/ui';
import { useReasonText } from '@/hooks/reasons/useReasonText';
import { useAction } from '@/hooks/useCall';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';

function Return({ dispute: { id, status, order, returnShipment } }: { dispute: Dispute }) {
  const { t } = useTranslation();
  const [entering, setEntering] = useState(false);
  const shipReturn = useAction(disputeCalls.shipReturn);
  return (
    <>
      <Notice
        tone="warning"
        icon="return-down-back-outline"
        title={t('messages.dispute.returnWanted')}
        message={returnShipment ? undefined : t('messages.dispute.returnHint')}
      />
      {returnShipment && <Tracking shipment={returnShipment} />}
      {order.role === 'buyer' && status === 'open' && (
        <Button
          variant="secondary"
          size="small"
          label={t('messages.dispute.enterReturn')}
          onPress={() => setEntering(true)}
        />
      )}
      {entering && (
        <ShipmentSheet
          title={t('messages.dispute.returnTracking')}
          submitLabel={t('common.save')}
          initial={returnShipment ?? undefined}
          onSubmit={(body) => shipReturn.mutateAsync({ params: { id }, body })}
          onClose={() => setEntering(false)}
        />
      )}
    </>
  );
}

/** What is disputed, and where the money is. */
export function DisputeStanding({ dispute }: { dispute: Dispute }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const reasonText = useReasonText();
  const translation = dispute.order.listingSnapshot.translations[useLanguage()];
  const { order, reason, status, resolution, returnRequestedAt } = dispute;
  return (
    <Panel>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Order', { id: order.id })}
        className="active:opacity-70"
      >
        <ItemSummary
          title={order.titleSnapshot}
          translatedTitle={translation?.title}
          coverUrl={order.coverUrl}
          titleLines={2}
        >
          <StatusChip tone="danger" label={t(`messages.dispute.reason.${reason}`)} />
        </ItemSummary>
      </Pressable>
      <Notice
        tone={resolution ? 'success' : 'info'}
        title={t(`messages.dispute.status.${status}`)}
        message={
          resolution
            ? reasonText(resolution.reason)
            : t('messages.dispute.held', { amount: format.yen(order.totalJpy) })
        }
      />
      {order.role === 'buyer' &&
        order.refunds.map((refund) => <RefundAccountButton key={refund.id} refund={refund} />)}
      {returnRequestedAt && <Return dispute={dispute} />}
    </Panel>
  );
}
