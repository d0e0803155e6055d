import type { Refusals } from '../common';

export const mediaRefusals = {
  not_an_image: [400, 'The file is not a JPEG, PNG, WebP, AVIF or HEIC photo.'],
  image_damaged: [400, 'The photo is damaged or incomplete.'],
  image_too_large: [413, 'A photo may have at most 30 MB and 120 megapixels.'],
  image_too_complex: [
    413,
    'The photo is too large for its format. Make it smaller, or save it as an ordinary JPEG.',
  ],
  photo_not_usable: [
    400,
    'A photo is missing, belongs to someone else or was uploaded for another purpose.',
  ],
} as const satisfies Refusals;
