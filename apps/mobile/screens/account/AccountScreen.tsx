import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountHeader } from '@/components/account/AccountHeader';
import { BuyingRows, HelpRows, SellingRows } from '@/components/account/AccountRows';
import { SignOutButton } from '@/components/account/SignOutButton';
import { ListRow, Notice, Panel, Screen } from '@/components/ui';
import { useSandbox } from '@/hooks/useSandbox';
import { useUser } from '@/hooks/useSession';

export default function AccountScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useUser();
  const sandbox = useSandbox();

  return (
    <Screen title={t('common.tabs.Account')} header="none" padded={false}>
      <AccountHeader user={user} />
      <View className="gap-4 p-4">
        {user?.suspended && <Notice tone="danger" message={t('account.suspended')} />}
        {(user?.role === 'operator' || sandbox) && (
          <Panel padded={false}>
            {user?.role === 'operator' && (
              <ListRow
                icon="speedometer-outline"
                tone="brand"
                title={t('operator.title')}
                onPress={() => navigate('Console')}
              />
            )}
            {sandbox && (
              <ListRow
                icon="flask-outline"
                tone="gold"
                title={t('account.sandbox.title')}
                subtitle={t('account.sandbox.rowHint')}
                onPress={() => navigate('Sandbox')}
              />
            )}
          </Panel>
        )}
        {user && <BuyingRows />}
        {user && <SellingRows user={user} />}
        <Panel padded={false}>
          <ListRow
            icon="language-outline"
            title={t('account.settings.title')}
            subtitle={t(user ? 'account.settings.rowHint' : 'account.language.label')}
            onPress={() => navigate('Settings')}
          />
        </Panel>
        <HelpRows />
        {user && <SignOutButton />}
      </View>
    </Screen>
  );
}
