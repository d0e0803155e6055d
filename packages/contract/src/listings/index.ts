export { listingCalls } from './calls';
export {
  approvedContentFields,
  foodFactsInput,
  listingEdit,
  listingFields,
  listingLimits,
  type ListingEdit,
  type ListingFields,
  type NewListing,
} from './input';
export {
  allergens,
  categories,
  category,
  conditions,
  hiddenReasons,
  importStatuses,
  listing,
  listingCard,
  listingStatuses,
  sellerCard,
  storages,
  type Category,
  type Condition,
  type FoodFacts,
  type Listing,
  type ListingCard,
  type ListingStatus,
  type SellerCard,
  type Translations,
} from './listing';
export {
  blockingOrders,
  listingTabs,
  LOW_STOCK,
  statusesOfTab,
  type ListingSummary,
  type ListingTab,
} from './mine';
export { listingRefusals } from './refusals';
