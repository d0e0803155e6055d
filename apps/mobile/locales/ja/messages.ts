import type { messages as en } from '../en/messages';
import type { Translation } from '../translation';

export const messages: Translation<typeof en> = {
  errors: {},
};
