import type { SellerCard } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar, Icon, Panel, StatusChip, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

export function SellerCardPanel({ seller, linked }: { seller: SellerCard; linked: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const rated = seller.ratingCount > 0;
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
          <View className="flex-row flex-wrap gap-1.5">
            {seller.verified && (
              <StatusChip
                tone="success"
                icon="shield-checkmark"
                label={t('sellers.page.verified')}
              />
            )}
            {seller.sellerType && (
              <StatusChip label={t(`common.sellerType.${seller.sellerType}`)} />
            )}
          </View>
          <View className="flex-row items-center gap-1">
            <Icon name={rated ? 'star' : 'star-outline'} size={14} color={colors.gold.DEFAULT} />
            <Text variant="small" tone="muted" className="flex-1">
              {rated
                ? t('sellers.page.rating', {
                    average: seller.ratingAvg.toFixed(1),
                    number: format.count(seller.ratingCount),
                  })
                : t('sell.page.noReviews')}
            </Text>
          </View>
        </View>
        {linked && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Pressable>
    </Panel>
  );
}
