import { NavigationContext } from '@react-navigation/native';
import type { Endpoint, InputArgs, Page, ReplyOf } from '@receptionist/contract';
import { keepPreviousData, type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useContext, useEffect, useMemo } from 'react';
import { apiPages, apiQuery, type PagedEndpoint } from '../services/queries';
import { queryClient } from '../services/queryClient';

interface Options {
  enabled?: boolean | (() => boolean);
}

interface Sources<Data> {
  /** Reads through a service in place of the endpoint, under the endpoint's key. */
  queryFn?: () => Promise<Data>;
  /** A copy from elsewhere in the cache, to show until the server has answered. */
  initialData?: () => Data | undefined;
  initialDataUpdatedAt?: number;
}

function useRefreshOnFocus(queryKey: QueryKey): void {
  const screen = useContext(NavigationContext);
  useEffect(
    () =>
      screen?.addListener('focus', () => {
        const filters = { queryKey, exact: true, type: 'active', stale: true } as const;
        void queryClient.refetchQueries(filters, { cancelRefetch: false });
      }),
    [screen, queryKey],
  );
}

/** Cached at once; refreshed on focus and by the events in the endpoint's `staleOn`. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: InputArgs<E, Options & Sources<ReplyOf<E>>>
) {
  const query = apiQuery(endpoint, input);
  useRefreshOnFocus(query.queryKey);
  return useQuery({ ...query, ...options });
}

type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;

/** The same for a paged list. `items` is undefined at first, and stays while a changed input loads. */
export function useApiPages<E extends PagedEndpoint>(
  endpoint: E,
  ...[input, options]: InputArgs<E, Options & { placeholderData?: undefined }>
) {
  const pages = apiPages(endpoint, input);
  useRefreshOnFocus(pages.queryKey);
  const query = useInfiniteQuery({ ...pages, placeholderData: keepPreviousData, ...options });
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => (page as Page<ItemOf<E>>).items),
    [query.data],
  );
  function loadMore(): void {
    if (query.hasNextPage && !query.isPlaceholderData && !query.isFetchingNextPage)
      void query.fetchNextPage({ cancelRefetch: false });
  }
  return { query, items, loadMore };
}
