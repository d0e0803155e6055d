import type { sheets as en } from '../en/sheets';
import type { Translation } from '../translation';

export const sheets: Translation<typeof en> = {
  errors: {},
};
