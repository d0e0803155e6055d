import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';

/** Asks before the screen is left while it holds unsaved input. */
export function useLeaveGuard(unsaved: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await confirm({
      title: t('common.unsaved.title'),
      confirmLabel: t('common.unsaved.discard'),
      cancelLabel: t('common.unsaved.keep'),
    });
    if (discard) navigation.dispatch(data.action);
  });
}
