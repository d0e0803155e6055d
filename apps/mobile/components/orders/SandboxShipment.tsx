import { sandboxCalls } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText, Notice } from '@/components/ui';
import { useAction } from '@/hooks/useCall';
import { useSandbox } from '@/hooks/useSandbox';

/** Plays the seller, since nobody is behind most of the demo shop's. */
export function SandboxShipment({ orderId }: { orderId: string }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.sandbox' });
  const ship = useAction(sandboxCalls.shipment);
  if (!useSandbox()) return null;
  return (
    <Notice tone="warning" icon="flask-outline" message={t('lead')}>
      <ErrorText error={ship.error} />
      <Button
        needsNetwork
        variant="neutral"
        size="small"
        label={t('ship')}
        loading={ship.isPending}
        onPress={() => ship.mutate({ params: { orderId } })}
      />
    </Notice>
  );
}
