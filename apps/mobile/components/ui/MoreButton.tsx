import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '@/hooks/useCall';
import { Button } from './Button';

interface MoreButtonProps {
  query: PagedQuery<unknown, unknown>;
  label?: string;
}

/** Fetches the next page, if there is one, where a `PagedList` cannot scroll by itself. */
export function MoreButton({ query, label }: MoreButtonProps) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="ghost"
      size="small"
      label={label ?? t('common.showMore')}
      loading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
