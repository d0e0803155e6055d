import type { ListingContent } from '@marketplace/contract';
import { useState } from 'react';

const keyOf = ({ id, contentVersion }: ListingContent) => `${id}:${contentVersion}`;

/**
 * The listings that a decision will cover. Those first shown start ticked; one that arrives or
 * changes later does not, so that a refresh never slips unseen content into a decision.
 */
export function useSeenListings(listings: ListingContent[]) {
  const [keys, setKeys] = useState(() => listings.map(keyOf));
  const has = (listing: ListingContent) => keys.includes(keyOf(listing));
  return {
    has,
    chosen: listings.filter(has).map(({ id, contentVersion }) => ({ id, contentVersion })),
    setAll: (ticked: boolean) => setKeys(ticked ? listings.map(keyOf) : []),
    set: (listing: ListingContent, ticked: boolean) =>
      setKeys(ticked ? [...keys, keyOf(listing)] : keys.filter((key) => key !== keyOf(listing))),
  };
}
