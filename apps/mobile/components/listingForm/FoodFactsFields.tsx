import { allergens, readDay, storages, type Category } from '@marketplace/contract';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, FormField, Labelled } from '@/components/ui';
import type { FieldGroupProps } from '@/hooks/listingForm/useDraftEditor';
import { useFormat } from '@/hooks/useFormat';
import { hasAnyValue } from '@/lib/listings/listingForm';
import { Folded } from './Folded';

const neverFood: (Category | null)[] = ['handicraft', 'fashion'];

export function FoodFactsFields({ control }: FieldGroupProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { errors } = useFormState({ control });
  const setStorage = useController({ control, name: 'foodFacts.storage' }).field.onChange;
  const setAllergens = useController({ control, name: 'foodFacts.allergens' }).field.onChange;
  const [category, facts] = useWatch({ control, name: ['category', 'foodFacts'] });
  const stated = hasAnyValue(facts);
  const bestBefore = readDay(facts.bestBefore);
  const none = facts.allergens?.length === 0;

  function toggle(allergen: (typeof allergens)[number]) {
    const chosen = allergens.filter(
      (name) => Boolean(facts.allergens?.includes(name)) !== (name === allergen),
    );
    setAllergens(chosen.length > 0 ? chosen : null);
  }

  if (neverFood.includes(category) && !stated) return null;
  return (
    <Folded
      icon="restaurant-outline"
      title={t('listingForm.fields.foodFacts')}
      hint={t('listingForm.foodHint')}
      startsOpen={stated}
      hasError={Boolean(errors.foodFacts)}
    >
      <FormField
        control={control}
        name="foodFacts.bestBefore"
        label={t('sell.food.bestBefore')}
        placeholder={t('listingForm.dayPattern')}
        keyboardType="numbers-and-punctuation"
        hint={bestBefore && t('listingForm.pausesAfter', { day: format.day(bestBefore) })}
      />
      <Labelled label={t('sell.food.storage')}>
        <View className="flex-row flex-wrap gap-x-2">
          {storages.map((storage) => (
            <Chip
              key={storage}
              label={t(`sell.food.storages.${storage}`)}
              selected={facts.storage === storage}
              onPress={() => setStorage(facts.storage === storage ? null : storage)}
            />
          ))}
        </View>
      </Labelled>
      <FormField
        control={control}
        name="foodFacts.netAmount"
        label={t('sell.food.netAmount')}
        placeholder="500 g"
      />
      <Labelled label={t('sell.food.allergens')} hint={t('listingForm.allergensHint')}>
        <View className="flex-row flex-wrap gap-x-2">
          {allergens.map((allergen) => (
            <Chip
              key={allergen}
              label={t(`sell.food.allergenNames.${allergen}`)}
              selected={Boolean(facts.allergens?.includes(allergen))}
              onPress={() => toggle(allergen)}
            />
          ))}
          <Chip
            label={t('listingForm.noneOfThese')}
            selected={none}
            onPress={() => setAllergens(none ? null : [])}
          />
        </View>
      </Labelled>
      <FormField
        control={control}
        name="foodFacts.originProvince"
        label={t('sell.food.originProvince')}
        placeholder="Đắk Lắk"
      />
    </Folded>
  );
}
