import type { Order, OrderAction } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { MoveButton } from './MoveButton';
import { ShipButton } from './ShipButton';

/** The server says what the reader may do; this only draws it. */
export function OrderActions({ order }: { order: Order }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders' });
  const navigation = useNavigation();
  const { id: orderId, disputeId } = order;
  const may = (action: OrderAction) => order.actions.includes(action);

  return (
    <>
      {may('ship') && <ShipButton order={order} />}
      {may('confirm') && <MoveButton order={order} move="confirm" />}
      {may('deliver') && <MoveButton order={order} move="deliver" />}
      {may('dispute') && (
        <Button
          variant="ghost"
          label={t('actions.dispute')}
          onPress={() => navigation.navigate('OpenDispute', { orderId })}
        />
      )}
      {may('review') && (
        <Button
          label={t('actions.review')}
          onPress={() => navigation.navigate('LeaveReview', { orderId })}
        />
      )}
      {disputeId && (
        <Button
          variant={order.status === 'disputed' ? 'primary' : 'neutral'}
          label={t(may('refund') || may('release') ? 'actions.decide' : 'links.dispute')}
          onPress={() => navigation.navigate('Dispute', { id: disputeId })}
        />
      )}
      {may('resell') && (
        <Button
          variant="secondary"
          label={t('actions.resell')}
          onPress={() => navigation.navigate('ListingForm', { resaleOrderId: orderId })}
        />
      )}
      {may('cancel') && <MoveButton order={order} move="cancel" />}
    </>
  );
}
