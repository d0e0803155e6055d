import { trackingUrl, type Shipment } from '@marketplace/contract';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { Button, CopyRow } from '@/components/ui';

export function Tracking({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation();
  const url = trackingUrl(shipment);
  return (
    <>
      <CopyRow
        label={`${t('orders.delivery.trackingNo')} · ${t(`common.carrier.${shipment.carrier}`)}`}
        value={shipment.trackingNo}
      />
      {url && (
        <Button
          variant="secondary"
          size="small"
          icon="open-outline"
          label={t('orders.delivery.track')}
          onPress={() => openBrowserAsync(url, { windowFeatures: { noopener: true } })}
        />
      )}
    </>
  );
}
