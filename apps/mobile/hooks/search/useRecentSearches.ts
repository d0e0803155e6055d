import { useEffect } from 'react';
import { histories, syncHistory, type RecentSearch } from '@/lib/search/history';
import { useStore } from '@/lib/store';
import { useOnline } from '../useOnline';
import { useScreenInView } from '../useScreenInView';
import { useAccountId } from '../useSession';

/** Brings the device and the server into step on sign-in, and whenever the connection returns. */
export function useHistorySync(): void {
  const accountId = useAccountId();
  const online = useOnline();
  const inView = useScreenInView();
  useEffect(() => {
    if (inView) void syncHistory();
  }, [accountId, online, inView]);
}

export function useRecentSearches(): RecentSearch[] {
  const accountId = useAccountId();
  useHistorySync();
  return useStore(histories)[accountId]?.searches ?? [];
}
