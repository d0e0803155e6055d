import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** A grey block in the place of what is loading. `className` gives its size. */
export function Skeleton({ className }: { className: string }) {
  return (
    <View className={`bg-line ${className.includes('rounded') ? '' : 'rounded-lg'} ${className}`} />
  );
}

/** Tells a screen reader that the blocks inside stand for something loading. */
export function Loading({ className, children }: { className?: string; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className={className}>
      {children}
    </View>
  );
}

export function SkeletonList({ rows = 4 }: { rows?: number }) {
  return (
    <View className="gap-3">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="flex-row items-center gap-3 rounded-panel bg-surface p-4">
          <Skeleton className="h-14 w-14" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/4" />
            <Skeleton className="h-4 w-2/5" />
          </View>
        </View>
      ))}
    </View>
  );
}
