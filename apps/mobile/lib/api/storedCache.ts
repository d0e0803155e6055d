import { DAY, SECOND } from '@marketplace/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate, type DehydratedState } from '@tanstack/react-query';
import { accountStorageKey } from '@/lib/session/accountStorage';
import { currentAccountId, GUEST } from '@/lib/session/session';
import { queryClient } from './queryClient';

// Android cannot read back a stored value of more than 2 MB.
export const cacheLimits = { queries: 80, pages: 2, characters: 600_000, age: 14 * DAY };
const WRITE_DELAY = 0.3 * SECOND;

const isPaged = (data: unknown): data is { pages: unknown[]; pageParams: unknown[] } =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const firstPages = (data: unknown) =>
  isPaged(data)
    ? {
        pages: data.pages.slice(0, cacheLimits.pages),
        pageParams: data.pageParams.slice(0, cacheLimits.pages),
      }
    : data;

/** The newest `keepOffline` answers that fit. A failed refresh is forgotten, and its answer kept. */
function keptAnswers(accountId: string): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ queryKey, meta, state }) =>
      queryKey[0] === accountId &&
      meta?.keepOffline === true &&
      state.dataUpdatedAt > Date.now() - cacheLimits.age,
  });
  let room = cacheLimits.characters;
  function fits(query: object) {
    const { length } = JSON.stringify(query);
    if (length > room) return false;
    room -= length;
    return true;
  }
  return {
    mutations: [],
    queries: queries
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(0, cacheLimits.queries)
      .map(({ state, ...query }) => ({
        ...query,
        state: { ...state, data: firstPages(state.data), status: 'success' as const, error: null },
      }))
      .filter(fits),
  };
}

/** The cache is a convenience: a full or unreadable store only means fetching again. */
async function readStore(accountId: string): Promise<void> {
  await AsyncStorage.getItem(accountStorageKey(accountId, 'cache'))
    .then((stored) => {
      if (!stored || currentAccountId() !== accountId) return;
      const saved: DehydratedState = JSON.parse(stored);
      // However recent, a stored answer only stands in until the server has been asked.
      for (const { state } of saved.queries) state.isInvalidated = true;
      hydrate(queryClient, saved);
    })
    .catch(() => undefined);
}

let restored: { accountId: string; done: Promise<void> } | undefined;

/** Reads the store once, though both the start of the app and `storeCache` ask. */
export function restoreCache(accountId: string): Promise<void> {
  if (restored?.accountId !== accountId) restored = { accountId, done: readStore(accountId) };
  return restored.done;
}

/** Restores an account's answers and stores them as they change, until stopped. */
export function storeCache(accountId: string): () => void {
  const key = accountStorageKey(accountId, 'cache');
  const isCurrent = () => currentAccountId() === accountId;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const reading = restoreCache(accountId);

  async function write() {
    await reading;
    timer = undefined;
    if (isCurrent()) await AsyncStorage.setItem(key, JSON.stringify(keptAnswers(accountId)));
  }

  function writeSoon() {
    timer ??= setTimeout(() => write().catch(() => undefined), WRITE_DELAY);
  }

  // Home's listings are asked for while the app starts, and may be here already.
  if (keptAnswers(accountId).queries.length > 0) writeSoon();
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (event.query.meta?.keepOffline) writeSoon();
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
    restored = undefined;
    if (isCurrent()) return;
    queryClient.removeQueries({ queryKey: [accountId] });
    if (accountId !== GUEST) void AsyncStorage.removeItem(key);
  };
}
