import { categories, type Category } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Image, Labelled, Text } from '@/components/ui';
import { categoryPictures } from '@/constants/categoryPictures';
import { haptics } from '@/lib/haptics';

interface Props {
  value: Category | null;
  error: unknown;
  onChange: (category: Category) => void;
}

export function CategoryChoice({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  const label = t('listingForm.fields.category');
  return (
    <Labelled label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row">
        {categories.map((category) => {
          const chosen = category === value;
          return (
            <Pressable
              key={category}
              role="radio"
              aria-checked={chosen}
              aria-label={t(`common.category.${category}`)}
              onPress={() => {
                haptics.tap();
                onChange(category);
              }}
              className="flex-1 items-center gap-1 active:opacity-70"
            >
              <View
                className={`rounded-full border-2 p-0.5 ${chosen ? 'border-brand' : 'border-transparent'}`}
              >
                <Image
                  alt=""
                  source={categoryPictures[category]}
                  className="h-[52px] w-[52px] rounded-full"
                />
              </View>
              <Text
                variant="caption"
                tone={chosen ? 'brand' : 'ink'}
                weight={chosen ? 'semibold' : 'regular'}
                maxFontSizeMultiplier={1.3}
                className="text-center"
              >
                {t(`browse.home.tiles.${category}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Labelled>
  );
}
