import type { browse as en } from '../en/browse';
import type { Translation } from '../translation';

export const browse: Translation<typeof en> = {
  errors: {},
};
