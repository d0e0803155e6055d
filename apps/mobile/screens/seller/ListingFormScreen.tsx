import type { StaticScreenProps } from '@react-navigation/native';
import { DraftForm } from '@/components/sell/DraftForm';
import { useAfterPublishing } from '@/hooks/sell/useAfterPublishing';
import type { DraftSource } from '@/hooks/sell/useOpenDraft';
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
