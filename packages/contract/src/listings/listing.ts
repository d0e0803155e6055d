import { z } from 'zod';
import { person, sellerType } from '../accounts';
import { id, instant, language } from '../common';

export const categories = ['agriculture', 'daily', 'handicraft', 'fashion', 'regional'] as const;
export const category = z.enum(categories, 'required');
export type Category = z.output<typeof category>;

export const conditions = ['new', 'used_like_new', 'used_good', 'used_fair'] as const;
export const condition = z.enum(conditions, 'required');
export type Condition = z.output<typeof condition>;

export const listingStatuses = [
  'draft',
  'active',
  'paused',
  'sold_out',
  'hidden',
  'deleted',
] as const;
export type ListingStatus = (typeof listingStatuses)[number];

export const hiddenReasons = ['reports', 'operator', 'seller_suspended'] as const;

/** How far a listing has come towards the official-import badge. Only `approved` shows it. */
export const importStatuses = ['none', 'needs_papers', 'pending', 'approved', 'rejected'] as const;

export const storages = ['room', 'chilled', 'frozen'] as const;

/** The allergens that Japanese labels must name. */
export const allergens = [
  'shrimp',
  'crab',
  'walnut',
  'wheat',
  'buckwheat',
  'egg',
  'milk',
  'peanut',
  'cashew',
] as const;

const foodFacts = z.object({
  bestBefore: z.string().nullable(),
  storage: z.enum(storages).nullable(),
  netAmount: z.string().nullable(),
  allergens: z
    .array(z.enum(allergens))
    .nullable()
    .describe('Null is "not stated"; empty is "none"'),
  originProvince: z.string().nullable(),
});
export type FoodFacts = z.output<typeof foodFacts>;

/** The seller's own wording in other languages. */
const translations = z.partialRecord(
  language,
  z.object({ title: z.string(), description: z.string() }),
);
export type Translations = z.output<typeof translations>;

export const sellerCard = person.extend({
  sellerType: sellerType.nullable(),
  verified: z.boolean(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  spokenLanguages: z.array(language),
});
export type SellerCard = z.output<typeof sellerCard>;

/** A listing in a grid: enough to draw the top of its page before the rest arrives. */
export const listingCard = z.object({
  id,
  sellerId: id,
  sellerType,
  title: z.string(),
  translatedTitles: z.partialRecord(language, z.string()),
  language,
  category,
  condition,
  officialImport: z.boolean(),
  priceJpy: z.number(),
  shippingFeeJpy: z.number(),
  stock: z.number(),
  photoUrls: z.array(z.string()),
  coverThumbhash: z.string().nullable(),
  shipFromPrefecture: z.string(),
  status: z.enum(listingStatuses),
  createdAt: instant,
});
export type ListingCard = z.output<typeof listingCard>;

/** What only the seller and operators see. */
const privateFacts = z.object({
  reportCount: z.number(),
  paused: z.boolean(),
  hiddenReason: z.enum(hiddenReasons).nullable(),
  hiddenNote: z.string().nullable(),
  importStatus: z.enum(importStatuses),
  productCode: z.string().nullable(),
});

export const listing = listingCard.extend({
  description: z.string(),
  translations,
  foodFacts: foodFacts.nullable(),
  importCheck: z.object({ importerName: z.string(), checkedAt: instant }).nullable(),
  seller: sellerCard,
  returnsTerms: z.string().nullable().describe("From a business seller's legal disclosure"),
  version: z.number().describe('Rises with every edit and every change of stock'),
  updatedAt: instant,
  ...privateFacts.partial().shape,
});
export type Listing = z.output<typeof listing>;
