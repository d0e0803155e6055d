export {
  cardPhotoUrl,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  mediaCalls,
  mediaPurposes,
  mediaUrl,
  photoSizes,
  type MediaPurpose,
  type PhotoSize,
} from './calls';
export { mediaRefusals } from './refusals';
