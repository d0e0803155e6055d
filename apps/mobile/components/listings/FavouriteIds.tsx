import { favouriteCalls, MINUTE } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { FavouriteIdsContext } from '@/hooks/listings/useFavourite';
import { useCall } from '@/hooks/useCall';

/** One query for every heart. With one each, all of a grid's would draw again as it is left. */
export function FavouriteIds({ children }: { children: ReactNode }) {
  const { data } = useCall(
    favouriteCalls.ids,
    {},
    { keepOffline: true, staleTime: 5 * MINUTE, refetchInterval: 5 * MINUTE },
  );
  return <FavouriteIdsContext value={data?.listingIds}>{children}</FavouriteIdsContext>;
}
