import type { ListedConversation } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Cover } from '@/components/sellers/Cover';
import { StatusChip, Text } from '@/components/ui';
import { useMessageText } from '@/hooks/messages/useMessageText';
import { useFormat } from '@/hooks/useFormat';

export function ConversationRow({ conversation }: { conversation: ListedConversation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const messageText = useMessageText();
  const { id, kind, subjectId, title, coverUrl, other, unread, lastMessage } = conversation;
  const open = () => (kind === 'dispute' ? navigation.navigate('Dispute', { id: subjectId }) : navigation.navigate('Conversation', { id }));

  return (
    <Pressable role="button" onPress={open} className="flex-row gap-3 rounded-card border border-line bg-surface p-3 active:bg-fill">
      <Cover url={coverUrl} size={56} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {other.deleted ? t('common.deletedUser') : other.displayName}
          </Text>
          {unread > 0 ? (
            <StatusChip tone="brand" label={t('messages.unread', { number: unread })} />
          ) : (
            <Text variant="caption" tone="muted">
              {format.day(lastMessage.at)}
            </Text>
          )}
        </View>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {`${t(`messages.kind.${kind}`)} · ${title}`}
        </Text>
        <Text variant="small" weight={unread > 0 ? 'semibold' : 'regular'} numberOfLines={1}>
          {messageText(lastMessage) || t('messages.photos')}
        </Text>
      </View>
    </Pressable>
  );
}
