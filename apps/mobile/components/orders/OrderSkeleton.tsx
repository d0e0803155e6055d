import { View } from 'react-native';
import { Skeleton } from '@/components/ui';

export const OrderSkeleton = () => (
  <View className="gap-3 p-4">
    <Skeleton className="h-5 w-28 rounded-full" />
    <Skeleton className="h-7 w-4/5" />
    <Skeleton className="h-16" />
    <Skeleton className="h-[52px] rounded-panel" />
    <Skeleton className="mt-4 h-48" />
    <Skeleton className="h-20" />
  </View>
);
