import { readDay, type Verification } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

type Details = Pick<
  Verification,
  'type' | 'legalName' | 'birthDate' | 'companyName' | 'registrationNo' | 'idDocument'
>;

/** What an applicant typed, as rows for a panel. */
export function ApplicationDetails({ details }: { details: Details }) {
  const { t } = useTranslation();
  const format = useFormat();
  const birthDate = readDay(details.birthDate);
  const business = details.type === 'business';
  const rows = [
    ['steps.kind', t(`common.sellerType.${details.type}`)],
    ['legalName', details.legalName],
    ['birthDate', birthDate && format.day(birthDate)],
    ['companyName', business && details.companyName],
    ['registrationNo', business && details.registrationNo],
    ['document', details.idDocument && t(`sellers.verification.documents.${details.idDocument}`)],
  ] as const;
  return rows.map(([name, value]) =>
    value ? <DetailRow key={name} label={t(`sellers.verification.${name}`)} value={value} /> : null,
  );
}
