import { favouriteCalls } from '@marketplace/contract';
import { createContext, use } from 'react';
import { toast } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useRequireSignIn } from '@/hooks/useSession';
import { api, invalidate, setCallData } from '@/lib/api';
import { haptics } from '@/lib/haptics';

export const FavouriteIdsContext = createContext<string[] | undefined>(undefined);

// Quick taps must reach the server in the order in which they were made.
let lastChange: Promise<unknown> = Promise.resolve();

function show(listingId: string, favourite: boolean) {
  setCallData(favouriteCalls.ids, {}, (old) => {
    const others = old?.listingIds.filter((id) => id !== listingId) ?? [];
    return { listingIds: favourite ? [listingId, ...others] : others };
  });
}

/** The heart changes at once, and changes back if the server refuses. */
export function useFavourite(listingId: string) {
  const requireSignIn = useRequireSignIn();
  const errorText = useErrorText();
  const isFavourite = use(FavouriteIdsContext)?.includes(listingId) ?? false;

  function toggle() {
    if (!requireSignIn()) return;
    haptics.tap();
    show(listingId, !isFavourite);
    const call = isFavourite ? favouriteCalls.remove : favouriteCalls.add;
    const change: Promise<unknown> = lastChange
      .then(() => api(call, { params: { id: listingId } }))
      .catch((error: unknown) => {
        show(listingId, isFavourite);
        toast(errorText(error));
      })
      .then(() => {
        if (change === lastChange) void invalidate([favouriteCalls.ids, favouriteCalls.list]);
      });
    lastChange = change;
  }

  return { isFavourite, toggle };
}
