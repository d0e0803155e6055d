import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';
import type { Draft } from '@/lib/listings/draft';

export function useConfirmDiscard(): (draft: Draft) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return ({ editing }) =>
    confirm({
      title: t(editing ? 'sell.form.discard.edit' : 'sell.form.discard.new'),
      message: t('sell.form.discard.message'),
      confirmLabel: t('sell.form.discard.confirm'),
    });
}
