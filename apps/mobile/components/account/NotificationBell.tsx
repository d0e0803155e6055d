import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';

/** For a gradient header. */
export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      tone="inverse"
      label={t('account.inbox.title')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
