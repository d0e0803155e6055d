import { useTranslation } from 'react-i18next';
import { Button, useConfirm } from '@/components/ui';
import { signOut } from '@/lib/session/signInOut';

export function SignOutButton() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const label = t('account.signOut.action');

  async function askAndSignOut() {
    const question = { title: t('account.signOut.title'), message: t('account.signOut.lead') };
    if (await confirm({ ...question, confirmLabel: label })) await signOut();
  }

  return <Button variant="ghost" icon="log-out-outline" label={label} onPress={askAndSignOut} />;
}
