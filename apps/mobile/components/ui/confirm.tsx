import { useTranslation } from 'react-i18next';
import { createStore, useStore } from '@/lib/store';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
}

const asked = createStore<(Question & { resolve: (yes: boolean) => void }) | null>(null);

function answer(yes: boolean) {
  asked.get()?.resolve(yes);
  asked.set(null);
}

function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => asked.set({ ...question, resolve }));
}

/** `if (await confirm({ title, message, confirmLabel })) …` */
export const useConfirm = () => confirm;

export function ConfirmHost() {
  const { t } = useTranslation();
  const question = useStore(asked);
  if (!question) return null;
  return (
    <Dialog open title={question.title} message={question.message} onClose={() => answer(false)}>
      <Button label={question.confirmLabel} onPress={() => answer(true)} className="mt-1" />
      <Button
        variant="neutral"
        label={question.cancelLabel ?? t('common.cancel')}
        onPress={() => answer(false)}
      />
    </Dialog>
  );
}
