import { MINUTE, searchCalls, searchText, type Suggestion } from '@marketplace/contract';
import { startTransition, useDeferredValue, useEffect, useState } from 'react';
import { useCall } from '../useCall';
import { useLanguage } from '../useLanguage';

/** Longer than the time between two keys, so that steady typing sends no request for each. */
const TYPING_PAUSE = 250;

/** Only reads the text: writing to a field would break off Telex or Japanese composition. */
export function useSuggestions(text: string): Suggestion[] {
  const language = useLanguage();
  const [q, setQ] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setQ(text)), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);

  const { data } = useCall(
    searchCalls.suggestions,
    { query: { q, language } },
    {
      enabled: searchText.safeParse(q).success,
      staleTime: MINUTE,
      gcTime: MINUTE,
      placeholderData: (previous) => previous,
    },
  );
  // An answer that arrives between two keys must not hold up the second.
  return useDeferredValue(data)?.items ?? [];
}
