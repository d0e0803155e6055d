import type { bank as en } from '../en/bank';
import type { Translation } from '../translation';

export const bank: Translation<typeof en> = {
  errors: {},
};
