import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PendingScreen, Skeleton } from '@/components/ui';
import { VerificationBody } from '@/components/verification/VerificationBody';
import { useOpenDraft, type DraftSource } from '@/hooks/listingForm/useOpenDraft';
import { useSignedInUser } from '@/hooks/useSession';
import { ListingSteps, type StepsProps } from './ListingSteps';

const skeleton = (
  <View className="gap-4">
    <Skeleton className="h-12" />
    <Skeleton className="h-36" />
    <Skeleton className="h-24" />
  </View>
);

/** The three steps for a seller, and verification or its status for anyone else. */
export function DraftForm({ source, ...steps }: StepsProps & { source: DraftSource }) {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const query = useOpenDraft(source);

  if (user.verificationStatus !== 'approved' || user.suspended) return <VerificationBody />;
  if (query.data) return <ListingSteps key={query.dataUpdatedAt} opened={query.data} {...steps} />;
  return (
    <PendingScreen
      title={t(`listingForm.title.${source.editId ? 'edit' : 'new'}`)}
      background="surface"
      query={query}
      skeleton={skeleton}
    />
  );
}
