import { getLedger, getUsage, listUsagePeriods } from '@receptionist/contract';
import { useEffect } from 'react';
import { useApiPages, useApiQuery } from './useApiQuery';

/** A period's ledger, by default the open one's, and the periods on either side of it. */
export function useLedger(chosenId: string | undefined) {
  const usage = useApiQuery(getUsage);
  const id = chosenId ?? usage.data?.periodId;
  const ledger = useApiQuery(getLedger, { params: { id: id ?? '' } }, { enabled: !!id });
  const { items: periods = [], query, loadMore } = useApiPages(listUsagePeriods);
  const index = periods.findIndex(({ periodId }) => periodId === id);
  const earlier = index < 0 ? undefined : periods[index + 1];

  const needsMorePeriods = !earlier && !query.isFetching && !query.isError;
  useEffect(() => {
    if (needsMorePeriods) loadMore();
  });

  return {
    query: id ? ledger : { ...usage, data: undefined },
    period: ledger.data ?? periods[index],
    isOpen: id === usage.data?.periodId,
    earlierId: earlier?.periodId,
    laterId: periods[index - 1]?.periodId,
  };
}
