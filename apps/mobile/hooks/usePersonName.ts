import type { Person } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';

/** The name to show, which a deleted account no longer has. */
export function usePersonName(): (person: Pick<Person, 'displayName' | 'deleted'>) => string {
  const { t } = useTranslation();
  return ({ deleted, displayName }) => (deleted ? t('common.deletedUser') : displayName);
}
