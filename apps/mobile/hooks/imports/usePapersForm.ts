import {
  importLimits,
  importPapersInput,
  sellerCalls,
  type ImportListing,
} from '@marketplace/contract';
import { useState } from 'react';
import { z } from 'zod';
import { usePhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { useAction } from '@/hooks/useCall';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export const NEW_PAPERS = 'new';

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
  const listingIds = listings.map(({ id }) => id);
  const [papersId, setPapersId] = useState(NEW_PAPERS);
  const photos = usePhotoUploads({ purpose: 'import', limit: importLimits.photos });
  const { control, submit, setValue } = useSchemaForm(schemaFor(food), {
    importerName: '',
    permitNo: '',
    permitDate: '',
    foodNotificationNo: '',
    photoUrls: [],
  });
  const submitPapers = useAction(sellerCalls.submitPapers);
  const reuse = useAction(sellerCalls.reusePapers);

  function send() {
    if (papersId !== NEW_PAPERS)
      return reuse.mutate({ params: { id: papersId }, body: { listingIds } });
    reuse.reset();
    setValue('photoUrls', photos.urls);
    return submit((papers) => submitPapers.mutateAsync({ body: { ...papers, listingIds } }))();
  }

  return {
    control,
    food,
    photos,
    papersId,
    setPapersId,
    reuse,
    send,
    sent: submitPapers.isSuccess || reuse.isSuccess,
  };
}

export type PapersForm = ReturnType<typeof usePapersForm>;
