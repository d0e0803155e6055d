import { listingCalls, type Listing } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';
import { api, invalidate, isRefusal, setCallData } from '@/lib/api';
import { haptics } from '@/lib/haptics';
import { editedFields, losesBadge, rebased } from '@/lib/listings/draft';
import type { CheckedValues } from '@/lib/listings/listingForm';
import type { DraftEditor } from './useDraftEditor';

function remember(listing: Listing) {
  const { id, shipFromPrefecture, shippingFeeJpy } = listing;
  const last = { shipFromPrefecture, shippingFeeJpy };
  setCallData(listingCalls.get, { params: { id } }, listing);
  setCallData(listingCalls.summary, {}, (summary) => summary && { ...summary, last });
  void invalidate();
}

/** The last button's handler. A refusal leads back to the step that can mend it. */
export function usePublish(editor: DraftEditor, onDone: (listing: Listing) => void) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { opened, read, photos, setStep } = editor;
  const { editing } = opened;

  const acceptsLosingBadge = () =>
    confirm({
      title: t('listingForm.badgeLoss.title'),
      message: t('listingForm.badgeLoss.message'),
      confirmLabel: t('listingForm.badgeLoss.confirm'),
    });

  async function send(values: CheckedValues): Promise<Listing | undefined> {
    const settled = await photos.settled();
    const fields = { ...values, photoUrls: settled.flatMap(({ url }) => url ?? []) };
    if (settled.length === 0 || fields.photoUrls.length < settled.length) {
      setStep('photos');
      return;
    }
    if (!editing) return api(listingCalls.publish, { body: fields, idempotencyKey: opened.key });

    const edit = editedFields(opened, fields);
    if (losesBadge(opened, edit) && !(await acceptsLosingBadge())) return;
    return api(listingCalls.edit, {
      params: { id: editing.id },
      body: {
        ...edit,
        version: editing.version,
        ...(editing.status === 'draft' && { draft: false }),
      },
    });
  }

  async function sendWithFreshPhotos(values: CheckedValues) {
    try {
      return await send(values);
    } catch (error) {
      if (!isRefusal(error, 'photo_not_usable')) throw error;
      photos.uploadAgain();
      return send(values);
    }
  }

  return editor.form.submit(async (values) => {
    let listing: Listing | undefined;
    try {
      listing = await sendWithFreshPhotos(values);
    } catch (error) {
      if (editing && isRefusal(error, 'stock_changed', 'listing_changed')) {
        const current = await api(listingCalls.get, { params: { id: editing.id } });
        const conflict = error.code === 'stock_changed' ? 'stock' : 'edit';
        return editor.replaceWith({ ...rebased(read(), current), conflict });
      }
      if (isRefusal(error, 'photo_not_usable')) setStep('photos');
      else if (isRefusal(error) && Object.keys(error.fields).length > 0) setStep('details');
      throw error;
    }
    if (!listing) return;
    haptics.success();
    remember(listing);
    await editor.discard();
    onDone(listing);
  });
}
