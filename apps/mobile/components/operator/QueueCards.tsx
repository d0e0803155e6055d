import type { Queues } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressablePanel, RoundIcon, Skeleton, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

const cards = [
  {
    queue: 'verifications',
    screen: 'OperatorVerifications',
    icon: 'id-card-outline',
    tone: 'info',
  },
  { queue: 'reports', screen: 'OperatorReports', icon: 'flag-outline', tone: 'warning' },
  { queue: 'disputes', screen: 'OperatorDisputes', icon: 'chatbubbles-outline', tone: 'brand' },
] as const;

export const queueCardsSkeleton = (
  <View className="gap-3 lg:flex-row">
    {cards.map(({ queue }) => (
      <Skeleton key={queue} className="h-20 rounded-panel lg:flex-1" />
    ))}
  </View>
);

export function QueueCards({ queues }: { queues: Queues }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <View className="gap-3 lg:flex-row">
      {cards.map(({ queue, screen, icon, tone }) => {
        const { count, oldestAt } = queues[queue];
        return (
          <PressablePanel
            key={queue}
            onPress={() => navigation.navigate(screen)}
            className="min-h-20 flex-row items-center gap-3 p-4 lg:flex-1"
          >
            <RoundIcon name={icon} tone={tone} size={48} />
            <View className="flex-1">
              <Text weight="semibold">{t(`operator.queues.${queue}`)}</Text>
              <Text variant="small" tone="muted">
                {oldestAt
                  ? t('operator.waitingSince', { time: format.dayAndTime(oldestAt) })
                  : t('operator.nothingWaiting')}
              </Text>
            </View>
            <Text variant="display" tone={count > 0 ? tone : 'muted'}>
              {format.count(count)}
            </Text>
          </PressablePanel>
        );
      })}
    </View>
  );
}
