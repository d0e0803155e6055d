import type { User } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Avatar, Button, GradientHeader, IconButton, RoundIcon, Text } from '@/components/ui';

export function AccountHeader({ user }: { user: User | null }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <GradientHeader className="items-center px-6 pb-5 pt-6">
      <View className="absolute right-2 top-2 flex-row">
        {user && <NotificationBell />}
        <IconButton
          icon="settings-outline"
          tone="inverse"
          label={t('account.settings.title')}
          onPress={() => navigate('Settings')}
        />
      </View>
      {user ? <Avatar person={user} size={76} /> : <RoundIcon name="person-outline" size={76} />}
      <Text role="heading" variant="title" tone="inverse" className="mt-2 text-center">
        {user?.displayName ?? t('account.guest.title')}
      </Text>
      <Text variant="small" tone="inverse" className="mb-3 max-w-full text-center">
        {user?.email ?? t('account.guest.lead')}
      </Text>
      <Button
        variant="secondary"
        size="small"
        label={t(user ? 'account.profile.title' : 'account.signIn.title')}
        onPress={() => navigate(user ? 'Profile' : 'SignIn')}
      />
    </GradientHeader>
  );
}
