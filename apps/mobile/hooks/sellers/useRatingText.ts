import type { SellerCard } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

/** The average and the number of a seller's reviews, if they have any. */
export function useRatingText({
  ratingAvg,
  ratingCount,
}: Pick<SellerCard, 'ratingAvg' | 'ratingCount'>): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  if (ratingCount === 0) return undefined;
  const [whole, tenths] = ratingAvg.toFixed(1).split('.');
  return t('sellers.page.rating', {
    whole,
    tenths,
    number: format.count(ratingCount),
  });
}
