import type { NoticeTopic, Notification } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressablePanel, RoundIcon, StatusChip, Text, type IconName } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

const topicIcons: Record<NoticeTopic, IconName> = {
  security: 'shield-checkmark-outline',
  money: 'wallet-outline',
  orders: 'cube-outline',
  messages: 'chatbubble-outline',
  listings: 'pricetag-outline',
};

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { topic, title, text, at, read } = notification;
  return (
    <PressablePanel role="link" onPress={onPress} className="flex-row gap-3 p-3.5">
      <RoundIcon name={topicIcons[topic]} tone={read ? 'muted' : 'brand'} />
      <View className="flex-1 gap-1">
        <Text weight={read ? 'regular' : 'semibold'}>{title}</Text>
        <Text variant="small" tone="muted">
          {text}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption" tone="muted">
            {format.dayAndTime(at)}
          </Text>
          {!read && <StatusChip tone="brand" label={t('account.inbox.unread')} />}
        </View>
      </View>
    </PressablePanel>
  );
}
