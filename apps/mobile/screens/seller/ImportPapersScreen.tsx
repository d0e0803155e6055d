import { sellerCalls } from '@marketplace/contract';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BadgeRequest } from '@/components/imports/BadgeRequest';
import { EmptyState, QueryState, Screen } from '@/components/ui';
import { useCall } from '@/hooks/useCall';
import { useSignedInUser } from '@/hooks/useSession';

export default function ImportPapersScreen({
  route,
}: StaticScreenProps<{ listingId?: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBusiness = useSignedInUser().sellerType === 'business';
  const listingId = route.params?.listingId;
  const named = useCall(
    sellerCalls.importListings,
    { query: { listingId } },
    { enabled: isBusiness && listingId !== undefined, gcTime: 0 },
  );

  if (isBusiness && (!listingId || named.data)) {
    const initial = named.data?.items.filter(({ importStatus }) => importStatus !== 'approved');
    return <BadgeRequest key={listingId} initial={initial ?? []} />;
  }
  return (
    <Screen title={t('common.officialImport')}>
      {isBusiness ? (
        <QueryState query={named}>{() => null}</QueryState>
      ) : (
        <EmptyState
          icon="ribbon-outline"
          title={t('sellers.imports.businessOnly')}
          action={{
            label: t('sellers.verification.applyAsBusiness'),
            onPress: () => navigation.navigate('Verification'),
          }}
        />
      )}
    </Screen>
  );
}
