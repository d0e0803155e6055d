import type { payouts as en } from '../en/payouts';
import type { Translation } from '../translation';

export const payouts: Translation<typeof en> = {
  errors: {},
};
