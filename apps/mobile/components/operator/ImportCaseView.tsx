import { needsFoodNotification, type ImportCase } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox, DetailRow, Notice, Panel } from '@/components/ui';
import type { useSeenListings } from '@/hooks/operator/useSeenListings';
import { useFormat } from '@/hooks/useFormat';
import { EvidencePhotos } from './EvidencePhotos';
import { ListingContentView } from './ListingContentView';
import { PersonRow } from './PersonRow';

interface ImportCaseViewProps {
  request: ImportCase;
  seen: ReturnType<typeof useSeenListings>;
}

export function ImportCaseView({ request, seen }: ImportCaseViewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { papers, listings, waitingCount } = request;
  const photos = papers.photoUrls.map((url, index) => ({
    url,
    label: `${index + 1}/${papers.photoUrls.length}`,
  }));

  const paperwork = (
    <>
      <Panel title={t('sellers.imports.photos')}>
        <EvidencePhotos photos={photos} />
      </Panel>
      <Panel title={t('operator.verifications.typed')}>
        <DetailRow label={t('sellers.imports.importerName')} value={papers.importerName} />
        <DetailRow label={t('sellers.imports.permitNo')} value={papers.permitNo} />
        <DetailRow label={t('sellers.imports.permitDate')} value={format.day(papers.permitDate)} />
        <DetailRow
          label={t('sellers.imports.foodNotificationNo')}
          value={papers.foodNotificationNo ?? '—'}
        />
        <DetailRow
          label={t('operator.imports.approvedBefore')}
          value={format.count(request.approvedCount)}
        />
      </Panel>
    </>
  );

  const goods = (
    <>
      <PersonRow person={request.seller} subtitle={request.companyName ?? undefined} />
      {waitingCount === 0 && <Notice message={t('operator.imports.decided')} />}
      {waitingCount > 1 && (
        <Checkbox
          label={t('sellers.imports.chooseAll')}
          description={t(
            waitingCount > listings.length
              ? 'operator.imports.firstOf'
              : 'operator.imports.waiting',
            { number: waitingCount, shown: listings.length },
          )}
          value={seen.chosen.length === listings.length}
          onChange={seen.setAll}
        />
      )}
      {listings.map((listing) => (
        <Panel key={listing.id}>
          <Checkbox
            label={listing.title}
            value={seen.has(listing)}
            onChange={(ticked) => seen.set(listing, ticked)}
          />
          {!papers.foodNotificationNo && needsFoodNotification(listing) && (
            <Notice tone="warning" message={t('operator.imports.foodWithoutNumber')} />
          )}
          <ListingContentView listing={listing} />
        </Panel>
      ))}
    </>
  );

  // The papers stay in view while a long list of goods is compared with them.
  return (
    <View className="gap-4 lg:flex-row lg:items-start">
      <View className="gap-4 lg:flex-1 web:lg:sticky web:lg:top-4 web:lg:max-h-[calc(100vh-184px)] web:lg:overflow-y-auto">
        {paperwork}
      </View>
      <View className="gap-4 lg:flex-1">{goods}</View>
    </View>
  );
}
