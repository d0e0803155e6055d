import { orderCalls, type Order } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useOrderAction } from '@/hooks/orders/useOrderAction';
import { ShipmentSheet } from './ShipmentSheet';

/** Ships the order or, once it has a tracking number, corrects that. */
export function ShipButton({ order: { id, carrier, trackingNo } }: { order: Order }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders' });
  const [open, setOpen] = useState(false);
  const ship = useOrderAction(orderCalls.ship);
  const shipped = carrier && trackingNo ? { carrier, trackingNo } : undefined;
  return (
    <>
      <Button
        variant={shipped ? 'ghost' : 'primary'}
        size={shipped ? 'small' : 'large'}
        label={t(shipped ? 'actions.correct_tracking' : 'actions.ship')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ShipmentSheet
          title={t('delivery.shipTitle')}
          submitLabel={t(shipped ? 'delivery.submitCorrection' : 'delivery.submitShip')}
          initial={shipped}
          onSubmit={(body) => ship.mutateAsync({ params: { id }, body })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
