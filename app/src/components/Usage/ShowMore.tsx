import { useTranslation } from 'react-i18next';
import { Button } from '../UI';

interface Props {
  pages: { query: { hasNextPage: boolean; isFetchingNextPage: boolean }; loadMore(): void };
}

/** Ends a short paged list that lives inside a scrolling page. */
export function ShowMore({ pages: { query, loadMore } }: Props) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      compact
      kind="text"
      label={t('common.showMore')}
      busy={query.isFetchingNextPage}
      onPress={loadMore}
    />
  );
}
