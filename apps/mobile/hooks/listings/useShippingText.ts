import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

export function useShippingText(shippingFeeJpy: number): string {
  const { t } = useTranslation();
  const format = useFormat();
  return shippingFeeJpy === 0
    ? t('browse.card.freeShipping')
    : t('browse.card.shipping', { fee: format.yen(shippingFeeJpy) });
}
