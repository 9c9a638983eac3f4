import type { CallFilters } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../UI';

interface Props {
  filters: CallFilters;
  onClear(): void;
}

/** Says why the list is empty: the search, the filters, or no call so far. */
export function NoCalls({ filters: { q, ...chosen }, onClear }: Props) {
  const { t } = useTranslation();
  const isFiltered = Object.values(chosen).some(Boolean);
  const showAll = { label: t('calls.empty.showAll'), onPress: onClear };
  if (q) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('calls.empty.searchTitle')}
        text={t(isFiltered ? 'calls.empty.filteredSearchText' : 'calls.empty.searchText', { q })}
        action={showAll}
      />
    );
  }
  return isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      title={t('calls.empty.filterTitle')}
      text={t('calls.empty.filterText')}
      action={showAll}
    />
  ) : (
    <EmptyState icon="call-outline" title={t('calls.empty.title')} text={t('calls.empty.text')} />
  );
}
