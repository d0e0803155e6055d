import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title="">
      <EmptyState
        icon="compass-outline"
        title={t('common.errors.not_found')}
        message={t('account.notFoundHint')}
        action={{
          label: t('common.tabs.Home'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
        }}
      />
    </Screen>
  );
}
