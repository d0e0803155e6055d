import {
  importLimits,
  importPapersInput,
  sellerCalls,
  type ImportListing,
  type ImportPapersInput,
} from '@marketplace/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import { usePhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { useAction } from '@/hooks/useCall';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { api, invalidate } from '@/lib/api';
import { haptics } from '@/lib/haptics';

export const NEW_PAPERS = 'new';

const AT_ONCE = importLimits.listingsAtOnce;
const { foodNotificationNo } = importPapersInput.shape;

const schemaFor = (food: boolean) =>
  importPapersInput.extend({
    foodNotificationNo: z
      .string()
      .trim()
      .transform((text) => (food ? text : text || undefined))
      .pipe(foodNotificationNo),
  });

/** Asks for the badge on `listings`, with new papers or with a set sent before. */
export function usePapersForm(listings: ImportListing[]) {
  const food = listings.some((listing) => listing.food);
  const ids = listings.map(({ id }) => id);
  const [papersId, setPapersId] = useState(NEW_PAPERS);
  const photos = usePhotoUploads({ purpose: 'import', limit: importLimits.photos });
  const { control, submit, setValue } = useSchemaForm(schemaFor(food), {
    importerName: '',
    permitNo: '',
    permitDate: '',
    foodNotificationNo: '',
    photoUrls: [],
  });
  const submitPapers = useAction(sellerCalls.submitPapers, { invalidates: [sellerCalls.myPapers] });
  const cover = useMutation({
    async mutationFn({ id, from }: { id: string; from: number }) {
      for (let start = from; start < ids.length; start += AT_ONCE) {
        const body = { listingIds: ids.slice(start, start + AT_ONCE) };
        await api(sellerCalls.reusePapers, { params: { id }, body });
      }
    },
    onSuccess: () => haptics.success(),
    onSettled: () => void invalidate(),
  });

  async function sendNewPapers(papers: ImportPapersInput) {
    const body = { ...papers, listingIds: ids.slice(0, AT_ONCE) };
    const { id } = await submitPapers.mutateAsync({ body });
    // Should the rest fail, trying again uses these papers instead of sending them twice.
    setPapersId(id);
    cover.mutate({ id, from: AT_ONCE });
  }

  function send() {
    if (papersId !== NEW_PAPERS) return cover.mutate({ id: papersId, from: 0 });
    cover.reset();
    setValue('photoUrls', photos.urls);
    return submit(sendNewPapers)();
  }

  return { control, food, photos, papersId, setPapersId, cover, send, sent: cover.isSuccess };
}

export type PapersForm = ReturnType<typeof usePapersForm>;
