import type { SearchFilters } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

interface FilterLabel {
  label: string;
  /** The filters that are left once this one is removed. */
  without: SearchFilters;
}

/** Words each filter that is set. The two price bounds are one filter. */
export function useFilterLabels(): (filters: SearchFilters) => FilterLabel[] {
  const { t } = useTranslation();
  const format = useFormat();

  function priceLabel({ minPriceJpy, maxPriceJpy }: SearchFilters) {
    const [min, max] = [minPriceJpy, maxPriceJpy].map((bound) =>
      bound === undefined ? undefined : format.yen(bound),
    );
    if (min && max) return t('browse.filters.between', { min, max });
    return min ? t('browse.filters.from', { min }) : max && t('browse.filters.upTo', { max });
  }

  return (filters) => {
    const { category, condition, officialImport, sellerType } = filters;
    const labels: [string | false | undefined, SearchFilters][] = [
      [category && t(`common.category.${category}`), { category: undefined }],
      [condition && t(`common.condition.${condition}`), { condition: undefined }],
      [sellerType && t(`common.sellerType.${sellerType}`), { sellerType: undefined }],
      [officialImport && t('common.officialImport'), { officialImport: undefined }],
      [priceLabel(filters), { minPriceJpy: undefined, maxPriceJpy: undefined }],
    ];
    return labels.flatMap(([label, unset]) =>
      label ? { label, without: { ...filters, ...unset } } : [],
    );
  };
}
