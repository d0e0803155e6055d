import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Panel } from '@/components/ui';
import { openInApp } from '@/lib/listings/listingLink';

export function BuyerLinks({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Panel padded={false} className="mx-4 mb-5">
      <ListRow
        icon="chatbubble-ellipses-outline"
        title={t('sell.page.ask')}
        onPress={() => navigation.navigate('AskSeller', { listingId })}
      />
      {openInApp && (
        <ListRow
          icon="phone-portrait-outline"
          title={t('sell.page.openInApp')}
          onPress={() => openInApp?.(`/listings/${listingId}`)}
        />
      )}
      <ListRow
        icon="flag-outline"
        title={t('sell.page.report')}
        onPress={() => navigation.navigate('ReportListing', { listingId })}
      />
    </Panel>
  );
}
