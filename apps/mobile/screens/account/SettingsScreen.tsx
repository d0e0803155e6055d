import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LanguageChoice } from '@/components/account/LanguageChoice';
import { SignOutButton } from '@/components/account/SignOutButton';
import { MailToggles } from '@/components/notifications/MailToggles';
import { ListRow, Panel, Screen } from '@/components/ui';
import { useUser } from '@/hooks/useSession';
import { chooseLanguage } from '@/lib/language/i18n';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useUser();
  return (
    <Screen title={t('account.settings.title')}>
      <Panel title={t('account.language.label')}>
        <LanguageChoice onChange={chooseLanguage} />
      </Panel>
      {user && (
        <>
          <MailToggles />
          <Panel padded={false}>
            <ListRow
              icon="person-outline"
              title={t('account.profile.title')}
              onPress={() => navigate('Profile')}
            />
            <ListRow
              icon="trash-outline"
              tone="danger"
              title={t('account.deletion.title')}
              onPress={() => navigate('DeleteAccount')}
            />
          </Panel>
          <SignOutButton />
        </>
      )}
    </Screen>
  );
}
