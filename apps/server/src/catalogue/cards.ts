import { listings } from '../listings/tables';

/** What `asCard` needs, without the long description. */
export const cardColumns = {
  id: listings.id,
  sellerId: listings.sellerId,
  sellerType: listings.sellerType,
  title: listings.title,
  translations: listings.translations,
  language: listings.language,
  category: listings.category,
  condition: listings.condition,
  importStatus: listings.importStatus,
  priceJpy: listings.priceJpy,
  shippingFeeJpy: listings.shippingFeeJpy,
  stock: listings.stock,
  photoUrls: listings.photoUrls,
  coverThumbhash: listings.coverThumbhash,
  shipFromPrefecture: listings.shipFromPrefecture,
  status: listings.status,
  createdAt: listings.createdAt,
};
