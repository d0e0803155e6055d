import { listingCalls, listingLimits } from '@marketplace/contract';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { usePhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { useCall } from '@/hooks/useCall';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSignedInUser } from '@/hooks/useSession';
import { hasWork, type Draft } from '@/lib/listings/draft';
import { deleteDraft, reopenDraft, saveDraft, unsaveDraft } from '@/lib/listings/draftStorage';
import { listingForm, type ListingValues } from '@/lib/listings/listingForm';
import { recoverPickedPhotos } from '@/lib/photos/pickPhotos';

/** A draft's fields, photos and step, saved on the device at every change. */
export function useDraftEditor(opened: Draft) {
  const accountId = useSignedInUser().id;
  const form = useSchemaForm(listingForm, opened.values);
  const photos = usePhotoUploads({
    purpose: 'listing',
    limit: listingLimits.photos,
    initial: opened.photos,
    keepFor: accountId,
  });
  const [step, setStep] = useState(opened.picking ? 'photos' : opened.step);
  const [picking, setPicking] = useState(false);
  const [saveFailed, setSaveFailed] = useState(false);
  const values = useWatch({ control: form.control, compute: (all: ListingValues) => all });
  const ended = useRef(false);
  const draft: Draft = { ...opened, step, values, picking, photos: photos.items };

  const { add } = photos;
  useEffect(() => {
    if (opened.picking) void recoverPickedPhotos().then(add);
  }, [opened.picking, add]);

  const last = useCall(listingCalls.summary, {}, { keepOffline: true }).data?.last;
  const { getValues, setValue } = form;
  useEffect(() => {
    if (!last) return;
    for (const name of ['shippingFeeJpy', 'shipFromPrefecture'] as const) {
      if (!getValues(name)) setValue(name, String(last[name]));
    }
  }, [last, getValues, setValue]);

  const { items } = photos;
  useEffect(() => {
    if (ended.current) return;
    const current = { ...opened, step, values, picking, photos: items };
    const saved = hasWork(current)
      ? saveDraft(accountId, current)
      : unsaveDraft(accountId, current.id);
    saved.then(
      () => setSaveFailed(false),
      () => setSaveFailed(true),
    );
  }, [accountId, opened, step, values, picking, items]);

  /** Answers whether it worked. If the device refuses the write, the form stays as it is. */
  async function end(write: () => Promise<void>): Promise<boolean> {
    ended.current = true;
    try {
      await write();
    } catch {
      ended.current = false;
      setSaveFailed(true);
      return false;
    }
    reopenDraft(opened.id);
    return true;
  }

  return {
    draft,
    form,
    photos,
    saveFailed,
    setStep,
    setPicking,
    discard: () => end(() => deleteDraft(accountId, draft)),
    replaceWith: (next: Draft) => end(() => saveDraft(accountId, next)),
    /** Files the draft under an id of its own, which frees its place for the next listing. */
    setAside: () =>
      end(async () => {
        await saveDraft(accountId, { ...draft, id: draft.key });
        if (draft.id !== draft.key) await unsaveDraft(accountId, draft.id);
      }),
  };
}

export type DraftEditor = ReturnType<typeof useDraftEditor>;

export interface FieldGroupProps {
  control: DraftEditor['form']['control'];
  values: ListingValues;
}
