import { createStore } from '@/lib/store';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** What `ConfirmHost` is to ask. */
export const asked = createStore<(Question & { resolve: (yes: boolean) => void }) | null>(null);

export function answer(yes: boolean): void {
  asked.get()?.resolve(yes);
  asked.set(null);
}

function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => asked.set({ ...question, resolve }));
}

/** `if (await confirm({ title, message, confirmLabel })) …` */
export const useConfirm = () => confirm;
