import { photos } from './photos';

export const sell = {
  photos,
  errors: {},
};
