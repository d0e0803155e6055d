import type { SellerCard } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SellerChips } from '@/components/sellers/SellerChips';
import { Avatar, Icon, Panel, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useRatingText } from '@/hooks/sellers/useRatingText';

export function SellerCardPanel({ seller, linked }: { seller: SellerCard; linked: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rating = useRatingText(seller);
  return (
    <Panel padded={false}>
      <Pressable
        role={linked ? 'link' : undefined}
        disabled={!linked}
        onPress={() => navigation.navigate('Seller', { id: seller.id })}
        className="flex-row items-center gap-3 p-4 active:bg-fill"
      >
        <Avatar person={seller} size={52} />
        <View className="flex-1 gap-1">
          <Text variant="heading">{seller.displayName}</Text>
          <SellerChips seller={seller} />
          <View className="flex-row items-center gap-1">
            <Icon name={rating ? 'star' : 'star-outline'} size={14} color={colors.gold.DEFAULT} />
            <Text variant="small" tone="muted" className="flex-1">
              {rating ?? t('sellers.page.noReviews')}
            </Text>
          </View>
        </View>
        {linked && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Pressable>
    </Panel>
  );
}
