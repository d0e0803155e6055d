import type { IdDocument, IdentityPhoto } from '@marketplace/contract';

/** What each photo shows. The back of a My Number card is never asked for. */
export function photoLabelKey(photo: IdentityPhoto, document: IdDocument | null) {
  const key = 'sellers.verification.sides';
  if (photo === 'selfieUrl') return `${key}.selfie` as const;
  const first = photo === 'idFrontUrl';
  if (document === 'passport') return `${key}.${first ? 'photoPage' : 'secondPage'}` as const;
  if (first) return `${key}.front` as const;
  return `${key}.${document === 'my_number_card' ? 'angle' : 'back'}` as const;
}
