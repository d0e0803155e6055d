export const browse = {
  "keepBrowsing": "Keep browsing",
  "home": {
    "protection": "We hold the money until delivery",
    "officialImport": "Import papers checked by us",
    "tiles": {
      "agriculture": "Produce",
      "daily": "Daily",
      "handicraft": "Crafts",
      "fashion": "Fashion",
      "regional": "Regional"
    },
    "newListings": "New listings",
    "empty": "Nothing is on sale yet",
    "sellFirst": "Be the first to sell"
  },
  "card": {
    "officialImport": "Official import",
    "freeShipping": "Free shipping",
    "shipping": "{{fee}} shipping"
  },
  "sort": {
    "newest": "Newest",
    "price_asc": "Lowest price",
    "price_desc": "Highest price"
  },
  "category": {
    "search": "Search in this category",
    "empty": "Nothing is on sale in this category yet"
  },
  "search": {
    "prompt": "Coffee, cà phê or コーヒー…",
    "suggestions": "Suggestions",
    "oftenListed": "Often listed",
    "alsoSearched": "Includes other languages: {{words}}",
    "accentsIgnored": "Nothing matches “{{query}}” exactly, so accents were ignored.",
    "noMatch": "No items match",
    "tryFewerFilters": "Try removing some filters.",
    "tryOtherWords": "Try fewer words, or another name in Vietnamese, Japanese or English.",
    "resetFilters": "Reset filters"
  },
  "filters": {
    "title": "Filters",
    "titleWithCount": "Filters, {{total}} set",
    "category": "Category",
    "condition": "Condition",
    "sellerType": "Seller",
    "officialImportOnly": "Official imports only",
    "minPriceJpy": "Minimum price",
    "maxPriceJpy": "Maximum price",
    "between": "{{min}} – {{max}}",
    "from": "From {{min}}",
    "upTo": "Up to {{max}}",
    "remove": "Remove filter: {{label}}",
    "reset": "Reset",
    "apply": "Apply"
  },
  "history": {
    "title": "Recent searches",
    "empty": "No recent searches",
    "clear": "Clear all",
    "delete": "Delete search: {{query}}"
  },
  "favourites": {
    "title": "Favourites",
    "one": "Favourite",
    "named": "Favourite: {{title}}",
    "empty": "No favourites yet",
    "emptyHint": "Tap the heart on a listing to keep it here."
  },
  "glossary": {
    "title": "Search glossary",
    "explanation": "Spellings added together find each other at once, in published listings too. Separate them with commas.",
    "added": "Added to the glossary",
    "empty": "Nothing has been added to the built-in glossary",
    "remove": "Remove “{{name}}”",
    "removeWarning": "These spellings will no longer find each other."
  },
  "errors": {
    "price_range_reversed": "This is below the minimum price.",
    "two_spellings_needed": "Give at least two spellings that mean the same.",
    "too_many_spellings": "A language takes at most 8 spellings.",
    "glossary_full": "The glossary holds at most 5,000 additions. Remove one first.",
    "too_many_favourites": "You have 1,000 favourites. Remove one first."
  }
};
