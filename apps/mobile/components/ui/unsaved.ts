import { createContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './question';

/** The names of the fields in a sheet or dialog that hold typed text. `FormField` keeps it. */
export const TypedFields = createContext<Set<string> | null>(null);

export function useAskToDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.unsaved.title'),
      confirmLabel: t('common.unsaved.discard'),
      cancelLabel: t('common.unsaved.keep'),
    });
}

/** `dismiss` closes a sheet or dialog, after asking if text would be lost. It says if it did. */
export function useDismissal(onClose: () => void) {
  const askToDiscard = useAskToDiscard();
  const [typed] = useState(() => new Set<string>());

  async function dismiss() {
    if (typed.size > 0 && !(await askToDiscard())) return false;
    onClose();
    return true;
  }

  return { typed, dismiss };
}
