import type { EventType } from '@receptionist/contract';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { recheckConnection } from './connectivity';
import { ApiFailure } from './failure';
import { firstPageOnly } from './pages';
import { onSignOut } from './session';
import { showFailure } from './toast';

declare module '@tanstack/react-query' {
  interface Register {
    /** A fleeting reply, such as a search or a signed address, is not kept on the device. */
    queryMeta: { staleOn?: readonly EventType[]; isFleeting?: boolean };
  }
}

const QUIET_AFTER_TOAST_MS = 30_000;
let quietUntil = 0;

/** Tells of a timeout or 5xx once, however many requests run into it. */
export function reportOutage(failure: ApiFailure): void {
  if (Date.now() < quietUntil) return;
  quietUntil = Date.now() + QUIET_AFTER_TOAST_MS;
  showFailure(failure);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // A screen with nothing to show explains the failure itself.
    onError(error, query) {
      const isShown = query.state.data !== undefined && query.isActive();
      if (isShown && error instanceof ApiFailure && error.isPassing) reportOutage(error);
    },
  }),
  defaultOptions: {
    queries: {
      gcTime: Infinity,
      staleTime: 5000,
      refetchOnReconnect: 'always',
      retry: (failures, error) =>
        failures < 1 &&
        error instanceof ApiFailure &&
        error.isPassing &&
        error.problem.code !== 'timed_out',
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

queryClient.getQueryCache().subscribe((event) => {
  const { query } = event;
  // Later pages are never refreshed, so a list that nobody shows starts again from its first.
  if (event.type === 'observerRemoved' && query.getObserversCount() === 0) {
    const data = firstPageOnly(query.state.data);
    if (data !== query.state.data) query.setState({ data });
  }
  // A request that got no answer is often the first sign of a dead connection.
  if (event.type === 'updated' && 'error' in event.action) {
    const { error } = event.action;
    if (error instanceof ApiFailure && error.status === 0) recheckConnection();
  }
});

onSignOut(() => {
  queryClient.clear();
  quietUntil = 0;
});

/** Refreshes whatever these kinds of event make out of date, by each endpoint's `staleOn`. */
export function refreshAfter(...types: EventType[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) => meta?.staleOn?.some((type) => types.includes(type)) ?? false,
  });
}
