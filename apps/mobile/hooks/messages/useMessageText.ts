import type { Message } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';

/** A message's words for this reader: a phrase in their language, typed text as typed. */
export function useMessageText(): (message: Message) => string {
  const { t } = useTranslation();
  return ({ erased, phrase, text }) =>
    erased
      ? t('messages.erased')
      : [phrase && t(`messages.phrase.${phrase}`), text].filter(Boolean).join('\n');
}
