import type { StaticScreenProps } from '@react-navigation/native';
import { DraftForm } from '@/components/listingForm/DraftForm';
import { useAfterPublishing } from '@/hooks/listingForm/useAfterPublishing';
import type { DraftSource } from '@/hooks/listingForm/useOpenDraft';
import { useGoBack } from '@/hooks/useGoBack';

export default function ListingFormScreen({ route }: StaticScreenProps<DraftSource | undefined>) {
  return (
    <DraftForm
      source={route.params ?? {}}
      onPublished={useAfterPublishing()}
      onLeft={useGoBack()}
    />
  );
}
