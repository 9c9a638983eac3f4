import type { EventType } from '@receptionist/contract';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiFailure } from './failure';
import { onSignOut } from './session';
import { showFailure } from './toast';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { staleOn?: readonly EventType[] };
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // A screen with nothing to show explains the failure itself.
    onError(error, query) {
      if (query.state.data !== undefined && error instanceof ApiFailure && error.isPassing)
        showFailure(error);
    },
  }),
  defaultOptions: {
    queries: {
      gcTime: Infinity,
      staleTime: 5000,
      retry: (failures, error) => failures < 1 && error instanceof ApiFailure && error.isPassing,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

onSignOut(() => queryClient.clear());

/** Refreshes whatever these kinds of event make out of date, by each endpoint's `staleOn`. */
export function refreshAfter(...types: EventType[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) => meta?.staleOn?.some((type) => types.includes(type)) ?? false,
  });
}
