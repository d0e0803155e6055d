import { View } from 'react-native';
import { Skeleton } from './Skeleton';
import { Panel } from './surfaces';

/** Stands in for a panel of names and values. */
export function PanelSkeleton({ rows = 5 }: { rows?: number }) {
  return (
    <Panel>
      <Skeleton className="h-6 w-2/5" />
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="flex-row justify-between">
          <Skeleton className="h-5 w-1/4" />
          <Skeleton className="h-5 w-1/3" />
        </View>
      ))}
    </Panel>
  );
}
