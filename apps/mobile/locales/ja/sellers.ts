import type { sellers as en } from '../en/sellers';
import type { Translation } from '../translation';

export const sellers: Translation<typeof en> = {
  errors: {},
};
