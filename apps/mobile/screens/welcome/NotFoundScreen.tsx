import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen title="">
      <EmptyState
        icon="compass-outline"
        title={t('common.errors.not_found')}
        action={{ label: t('common.tabs.Home'), onPress: goBack }}
      />
    </Screen>
  );
}
