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

/** The draft that follows `last`, kept on the phone until it is sent or the user signs out. */
export function useApplicationDraft(last: Verification | null) {
  const key = accountStorageKey(useAccountId(), `application:${last?.id ?? 'first'}`);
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

  return { query, save, discard: () => AsyncStorage.removeItem(key) };
}
