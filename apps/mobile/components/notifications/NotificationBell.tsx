import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useUnreadCount } from '@/hooks/notifications/useUnreadCount';

/** For a gradient header. */
export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      tone="inverse"
      badge={count}
      label={count > 0 ? t('account.inbox.bell', { count }) : t('account.inbox.title')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
