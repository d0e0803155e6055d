import type { orders as en } from '../en/orders';
import type { Translation } from '../translation';

export const orders: Translation<typeof en> = {
  errors: {},
};
