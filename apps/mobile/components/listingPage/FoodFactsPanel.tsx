import type { FoodFacts } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { DetailRow, Panel } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

export function FoodFactsPanel({ facts }: { facts: FoodFacts }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { bestBefore, storage, netAmount, originProvince } = facts;
  const named = facts.allergens?.map((name) => t(`sell.food.allergenNames.${name}`));
  const allergens = named
    ? named.join(t('common.listSeparator')) || t('sell.food.noAllergens')
    : t('sell.food.notStated');

  return (
    <Panel title={t('listingForm.fields.foodFacts')}>
      {bestBefore ? (
        <DetailRow label={t('sell.food.bestBefore')} value={format.day(bestBefore)} />
      ) : null}
      {storage && (
        <DetailRow label={t('sell.food.storage')} value={t(`sell.food.storages.${storage}`)} />
      )}
      {netAmount ? <DetailRow label={t('sell.food.netAmount')} value={netAmount} /> : null}
      <DetailRow
        label={t('sell.food.allergens')}
        value={allergens}
        tone={named?.length ? 'danger' : 'ink'}
      />
      {originProvince ? (
        <DetailRow label={t('sell.food.originProvince')} value={originProvince} />
      ) : null}
    </Panel>
  );
}
