import { View } from 'react-native';
import { Skeleton } from '@/components/ui';

export const CheckoutSkeleton = () => (
  <View className="gap-4">
    <Skeleton className="h-44 rounded-panel" />
    <Skeleton className="h-36 rounded-panel" />
    <Skeleton className="h-64 rounded-panel" />
  </View>
);
