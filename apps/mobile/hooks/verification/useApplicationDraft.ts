import {
  isPreset,
  photosToRetake,
  registrationNo,
  verificationRejections,
  type IdDocument,
  type IdentityPhoto,
  type SellerType,
  type Verification,
} from '@marketplace/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useAccountId } from '@/hooks/useSession';
import { accountStorageKey } from '@/lib/session';

/** An application as typed so far. Its photos are addresses on the server, never the images. */
export interface ApplicationDraft extends Record<IdentityPhoto, string | null> {
  type: SellerType;
  legalName: string;
  birthDate: string;
  companyName: string;
  registrationNo: string;
  disclosure: { address: string; phone: string; personInCharge: string; returnsTerms: string };
  idDocument: IdDocument | null;
}

export const blankDisclosure = { address: '', phone: '', personInCharge: '', returnsTerms: '' };

/** Keeps all that was right in the last application. */
function draftFrom(last: Verification | null): ApplicationDraft {
  const reason = last?.rejectReason ?? '';
  const retake = isPreset(verificationRejections, reason) ? photosToRetake[reason] : undefined;
  const kept = (photo: IdentityPhoto) => (retake?.includes(photo) ? null : (last?.[photo] ?? null));
  return {
    type: last?.type ?? 'individual',
    legalName: last?.legalName ?? '',
    birthDate: last?.birthDate ?? '',
    companyName: last?.companyName ?? '',
    registrationNo: last?.registrationNo ?? '',
    disclosure: last?.disclosure ?? blankDisclosure,
    idDocument: last?.idDocument ?? null,
    idFrontUrl: kept('idFrontUrl'),
    idBackUrl: kept('idBackUrl'),
    selfieUrl: kept('selfieUrl'),
  };
}

const draftKey = (accountId: string, lastId: string) =>
  accountStorageKey(accountId, `application:${lastId}`);

/** Whatever was typed before `lastId` has been sent, even if the answer to that was lost. */
export async function discardSentDrafts(accountId: string, lastId: string): Promise<void> {
  const sent = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(draftKey(accountId, '')) && key !== draftKey(accountId, lastId),
  );
  for (const key of sent) await AsyncStorage.removeItem(key);
}

/** The draft that follows `last`, kept on the phone until it is sent or the user signs out. */
export function useApplicationDraft(last: Verification | null) {
  const key = draftKey(useAccountId(), last?.id ?? 'first');
  const query = useQuery({
    queryKey: [key],
    queryFn: async (): Promise<ApplicationDraft> => ({
      ...draftFrom(last),
      ...JSON.parse((await AsyncStorage.getItem(key)) ?? '{}'),
    }),
    networkMode: 'always',
    gcTime: 0,
  });

  function save(draft: ApplicationDraft) {
    // Any other number might be the start of a My Number.
    const checked = registrationNo.safeParse(draft.registrationNo).data ?? '';
    void AsyncStorage.setItem(key, JSON.stringify({ ...draft, registrationNo: checked }));
  }

  return { query, save };
}
