import type { sell as en } from '../en/sell';
import type { Translation } from '../translation';

export const sell: Translation<typeof en> = {
  errors: {},
};
