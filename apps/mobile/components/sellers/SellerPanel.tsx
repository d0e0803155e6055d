import type { SellerPage } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Icon, Notice, Panel, StatusChip, Text, type IconName } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} tone="muted" />
      <Text variant="small" tone="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function SellerPanel({ seller }: { seller: SellerPage }) {
  const { t } = useTranslation();
  const format = useFormat();
  const languages = seller.spokenLanguages.map((language) => t(`common.language.${language}`));
  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <Avatar person={seller} size={64} />
        <View className="flex-1 gap-1.5">
          <Text role="heading" variant="title">
            {seller.displayName}
          </Text>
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
        </View>
      </View>
      <View className="gap-1">
        {seller.ratingCount > 0 && (
          <Fact
            icon="star"
            text={t('sellers.page.rating', {
              average: seller.ratingAvg.toFixed(1),
              number: format.count(seller.ratingCount),
            })}
          />
        )}
        {languages.length > 0 && (
          <Fact
            icon="chatbubbles-outline"
            text={t('sellers.page.speaks', { languages: languages.join(t('sell.listSeparator')) })}
          />
        )}
        <Fact
          icon="calendar-outline"
          text={t('sellers.page.since', { day: format.day(seller.createdAt) })}
        />
      </View>
      {seller.suspended && <Notice tone="warning" message={t('sellers.page.suspended')} />}
    </Panel>
  );
}
