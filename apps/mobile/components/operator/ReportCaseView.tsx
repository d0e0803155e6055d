import type { ReportCase } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, Notice, Panel, StatusChip } from '@/components/ui';
import { useReasonText } from '@/hooks/reasons/useReasonText';
import { useFormat } from '@/hooks/useFormat';
import { usePersonName } from '@/hooks/usePersonName';
import { CaseLayout } from './CaseLayout';
import { ListingContentView } from './ListingContentView';
import { PersonRow } from './PersonRow';

export function ReportCaseView({ outcome, listing, seller, reports }: ReportCase) {
  const { t } = useTranslation();
  const format = useFormat();
  const reasonText = useReasonText();
  const nameOf = usePersonName();

  const facts = (
    <>
      {outcome && <Notice message={t(`operator.reports.outcomes.${outcome}`)} />}
      <Panel
        title={t('operator.reports.count', { number: reports.length })}
        padded={false}
        className="pb-2"
      >
        {reports.map((report) => (
          <ListRow
            key={report.id}
            leading={<Avatar person={report.reporter} />}
            title={reasonText(report.reason)}
            subtitle={[report.note, `${nameOf(report.reporter)} · ${format.dayAndTime(report.at)}`]
              .filter(Boolean)
              .join('\n')}
          />
        ))}
      </Panel>
      <PersonRow person={seller} subtitle={t('common.role.seller')} />
    </>
  );

  const evidence = (
    <Panel title={listing.title}>
      <StatusChip
        tone={listing.status === 'active' ? 'success' : 'danger'}
        label={t(`common.listingStatus.${listing.status}`)}
      />
      <ListingContentView large listing={listing} />
    </Panel>
  );

  return <CaseLayout facts={facts} evidence={evidence} />;
}
