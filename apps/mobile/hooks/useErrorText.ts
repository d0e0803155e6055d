import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/lib/api';

/**
 * Words a `Refusal`, or a field's error code, for the reader. A refusal's `details` fill the
 * wording's placeholders. A string that is no code is taken to be worded already.
 */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (typeof error === 'string') {
      if (!/^[a-z0-9_]+$/.test(error)) return error;
      return t(`errors.${error}`, { defaultValue: t('common.errors.invalid') });
    }
    const unknown = t('common.errors.server_error');
    if (!isRefusal(error)) return unknown;
    return t(`errors.${error.code}`, { defaultValue: unknown, replace: error.details });
  };
}
