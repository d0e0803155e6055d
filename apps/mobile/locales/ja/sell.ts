import type { sell as en } from '../en/sell';
import type { Translation } from '../translation';
import { photos } from './photos';

export const sell: Translation<typeof en> = {
  photos,
  errors: {},
};
