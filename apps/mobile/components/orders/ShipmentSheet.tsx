import { carriers, shipment, type Shipment } from '@marketplace/contract';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, RadioGroup, Sheet, SubmitButton } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface ShipmentSheetProps {
  title: string;
  submitLabel: string;
  initial?: Shipment;
  /** The sheet closes when this resolves, and shows the refusal when it rejects. */
  onSubmit: (shipment: Shipment) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a carrier and a tracking number. It is open while it is mounted. */
export function ShipmentSheet({
  title,
  submitLabel,
  initial,
  onSubmit,
  onClose,
}: ShipmentSheetProps) {
  const { t } = useTranslation();
  const { control, submit } = useSchemaForm(shipment, initial ?? { trackingNo: '' });
  const send = submit((values) => onSubmit(values).then(onClose));
  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      footer={<SubmitButton control={control} label={submitLabel} onPress={send} />}
    >
      <Controller
        control={control}
        name="carrier"
        render={({ field, fieldState }) => (
          <RadioGroup
            label={t('orders.delivery.carrier')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            options={carriers.map((value) => ({ value, label: t(`common.carrier.${value}`) }))}
          />
        )}
      />
      <FormField
        control={control}
        name="trackingNo"
        label={t('orders.delivery.trackingNo')}
        hint={t('orders.delivery.trackingHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={send}
      />
    </Sheet>
  );
}
