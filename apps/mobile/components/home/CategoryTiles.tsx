import { categories } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import agriculture from '@/assets/categories/agriculture.png';
import daily from '@/assets/categories/daily.png';
import fashion from '@/assets/categories/fashion.png';
import handicraft from '@/assets/categories/handicraft.png';
import regional from '@/assets/categories/regional.png';
import { Image, Text } from '@/components/ui';

const pictures = { agriculture, daily, handicraft, fashion, regional };

export function CategoryTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row rounded-panel border border-line bg-surface px-1 pb-2.5 pt-3">
      {categories.map((category) => (
        <Pressable
          key={category}
          role="link"
          aria-label={t(`common.category.${category}`)}
          onPress={() => navigation.navigate('Category', { category })}
          className="flex-1 items-center gap-1.5 active:opacity-70"
        >
          <Image alt="" source={pictures[category]} className="h-14 w-14 rounded-full" />
          <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-center">
            {t(`browse.home.tiles.${category}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
