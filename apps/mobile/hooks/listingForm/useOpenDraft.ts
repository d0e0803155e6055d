import { listingCalls, orderCalls, type User } from '@marketplace/contract';
import { useQuery } from '@tanstack/react-query';
import { useSignedInUser } from '@/hooks/useSession';
import { api } from '@/lib/api';
import { blankDraft, editDraft, resaleDraft, similarDraft } from '@/lib/listings/draft';
import { draftEpochs, loadDraft } from '@/lib/listings/draftStorage';
import { useStore } from '@/lib/store';

export type DraftSource = Partial<
  Record<'draftId' | 'editId' | 'similarToId' | 'resaleOrderId', string>
>;

/** A source always names the same draft, so the same link finds the work again after a restart. */
function idOf({ draftId, editId, similarToId, resaleOrderId }: DraftSource): string {
  if (editId) return `edit-${editId}`;
  if (similarToId) return `similar-${similarToId}`;
  if (resaleOrderId) return `resale-${resaleOrderId}`;
  return draftId ?? 'blank';
}

async function startFrom(
  { editId, similarToId, resaleOrderId }: DraftSource,
  id: string,
  user: User,
) {
  const fetchListing = (listingId: string) => api(listingCalls.get, { params: { id: listingId } });
  if (editId) return editDraft(id, await fetchListing(editId));
  if (similarToId) return similarDraft(id, await fetchListing(similarToId));
  if (!resaleOrderId) return blankDraft(id, user.language);
  const order = await api(orderCalls.get, { params: { id: resaleOrderId } });
  return resaleDraft(id, order, user.language);
}

/** The stored draft for a source, or a new one started from it. */
export function useOpenDraft(source: DraftSource) {
  const user = useSignedInUser();
  const id = idOf(source);
  const epoch = useStore(draftEpochs)[id];
  return useQuery({
    queryKey: [user.id, 'draft', id, epoch],
    queryFn: async () => (await loadDraft(user.id, id)) ?? startFrom(source, id, user),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
}
