import type { SellerCard } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusChip } from '@/components/ui';

export function SellerChips({ seller }: { seller: Pick<SellerCard, 'verified' | 'sellerType'> }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {seller.verified && (
        <StatusChip tone="success" icon="shield-checkmark" label={t('sellers.page.verified')} />
      )}
      {seller.sellerType && <StatusChip label={t(`common.sellerType.${seller.sellerType}`)} />}
    </View>
  );
}
