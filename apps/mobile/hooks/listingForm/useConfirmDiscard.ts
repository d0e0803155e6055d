import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';
import type { Draft } from '@/lib/listings/draft';

export function useConfirmDiscard(): (draft: Draft) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return ({ editing }) =>
    confirm({
      title: t(editing ? 'listingForm.discard.edit' : 'listingForm.discard.new'),
      message: t('listingForm.discard.message'),
      confirmLabel: t('listingForm.discard.confirm'),
    });
}
