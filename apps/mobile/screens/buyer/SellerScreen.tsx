import { sellerCalls } from '@marketplace/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SellerTabs } from '@/components/sellers/SellerTabs';
import { QueryState, Screen, Skeleton } from '@/components/ui';
import { useSellerListings } from '@/hooks/sellers/useSellerListings';
import { useCall } from '@/hooks/useCall';

const skeleton = (
  <View className="gap-4 p-4">
    <Skeleton className="h-44 rounded-panel" />
    <Skeleton className="h-11" />
    <Skeleton className="h-64 rounded-card" />
  </View>
);

export default function SellerScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const query = useCall(sellerCalls.page, { params: route.params }, { keepOffline: true });
  // Asked for beside the seller, not after.
  useSellerListings(route.params.id);
  return (
    <Screen title={t('sellers.page.title')} header="gradient" scroll={false}>
      <QueryState query={query} skeleton={skeleton}>
        {(seller) => <SellerTabs key={seller.id} seller={seller} />}
      </QueryState>
    </Screen>
  );
}
