export {
  glossaryLanguages,
  glossaryLimits,
  newGlossaryAddition,
  searchCalls,
  type GlossaryAddition,
  type GlossaryLanguage,
  type Suggestion,
} from './calls';
export {
  HISTORY_LENGTH,
  historyKey,
  listingSorts,
  priceBound,
  searchFilters,
  searchText,
  type ListingSort,
  type SearchFilters,
} from './query';
export { searchRefusals } from './refusals';
