import type { Refusals } from '../common';

export const addressRefusals = {
  address_book_full: [409, 'The address book holds at most 20 addresses.'],
} as const satisfies Refusals;
