import { type Call, getCall, listCalls, type Page } from '@receptionist/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '../services/queryClient';
import { useApiQuery } from './useApiQuery';

function findListedCall(id: string): Call | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Call>> | Page<Call>>({ queryKey: [listCalls.path] })
    .flatMap(([, data]) => (data && 'pages' in data ? data.pages : (data ?? [])))
    .flatMap((page) => page.items)
    .find((call) => call.id === id);
}

/** One call. Until the server answers, its row from any cached list stands in. */
export function useCall(id: string) {
  const seed = { initialData: () => findListedCall(id), initialDataUpdatedAt: 1 };
  return useApiQuery(getCall, { params: { id } }, seed);
}
