import type { Order } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { DetailRow, Divider } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

type Amounts = Pick<Order, 'unitPriceJpy' | 'quantity' | 'shippingFeeJpy' | 'totalJpy'>;

export function AmountRows({ unitPriceJpy, quantity, shippingFeeJpy, totalJpy }: Amounts) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.amounts' });
  const format = useFormat();
  return (
    <>
      <DetailRow
        label={t('items', { price: format.yen(unitPriceJpy), quantity: format.count(quantity) })}
        value={format.yen(unitPriceJpy * quantity)}
      />
      <DetailRow
        label={t('shipping')}
        value={shippingFeeJpy === 0 ? t('free') : format.yen(shippingFeeJpy)}
      />
      <Divider />
      <DetailRow strong tone="brand" label={t('total')} value={format.yen(totalJpy)} />
    </>
  );
}
