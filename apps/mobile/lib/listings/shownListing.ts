import type { Listing } from '@marketplace/contract';

type Known =
  | 'title'
  | 'language'
  | 'photoUrls'
  | 'category'
  | 'condition'
  | 'officialImport'
  | 'priceJpy'
  | 'shippingFeeJpy'
  | 'stock'
  | 'shipFromPrefecture';

/** A card or a form knows only part of a listing. The page shows what it is given. */
export type ShownListing = Pick<Listing, Known> & Partial<Listing>;
