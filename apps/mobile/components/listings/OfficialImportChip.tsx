import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/ui';

export function OfficialImportChip() {
  const { t } = useTranslation();
  return <StatusChip tone="gold" icon="ribbon" label={t('common.officialImport')} />;
}
