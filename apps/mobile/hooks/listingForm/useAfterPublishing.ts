import type { Listing } from '@marketplace/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast, useIsTab } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import type { Draft } from '@/lib/listings/draft';

/** Leads on from the form: to the papers for a new badge, back from an edit, else to the listing. */
export function useAfterPublishing() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const open = useIsTab() ? StackActions.push : StackActions.replace;

  return ({ id, importStatus }: Listing, { editing }: Draft): void => {
    const wasPublished = editing && editing.status !== 'draft';
    toast(t(wasPublished ? 'common.saved' : 'listingForm.published'));
    if (importStatus === 'needs_papers' && (!wasPublished || editing.importStatus === 'none')) {
      navigation.dispatch(open('ImportPapers', { listingId: id }));
    } else if (editing) goBack();
    else navigation.dispatch(open('Listing', { id }));
  };
}
