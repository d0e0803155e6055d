import { useQuery } from '@tanstack/react-query';
import { useScreenInView } from '@/hooks/useScreenInView';
import { useAccountId } from '@/hooks/useSession';
import type { Draft } from '@/lib/listings/draft';
import { deleteDraft, listDrafts, reopenDraft } from '@/lib/listings/draftStorage';

/** The drafts on this device, read again whenever the screen comes into view. */
export function useLocalDrafts() {
  const accountId = useAccountId();
  const { data, refetch } = useQuery({
    queryKey: [accountId, 'drafts'],
    queryFn: () => listDrafts(accountId),
    subscribed: useScreenInView(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function remove(draft: Draft) {
    await deleteDraft(accountId, draft);
    reopenDraft(draft.id);
    await refetch();
  }

  return { drafts: data ?? [], remove };
}
