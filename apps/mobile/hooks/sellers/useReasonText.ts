import {
  importRejections,
  isPreset,
  reportReasons,
  verificationRejections,
} from '@marketplace/contract';
import { useTranslation } from 'react-i18next';

const rejections = [...verificationRejections, ...importRejections];

/** Words a preset reason for the reader. Any other reason is its writer's own words. */
export function useReasonText(): (reason: string) => string {
  const { t } = useTranslation();
  return (reason) => {
    if (isPreset(rejections, reason)) return t(`sellers.reasons.${reason}`);
    return isPreset(reportReasons, reason) ? t(`sellers.reports.reasons.${reason}`) : reason;
  };
}
