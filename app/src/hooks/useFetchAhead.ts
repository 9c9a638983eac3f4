import { useEffect } from 'react';
import { fetchAhead } from '../services/fetchAhead';
import { queryClient } from '../services/queryClient';

const CALM_MS = 1000;

/** Fetches ahead after the start and after news, once the screens have had their turn. */
export function useFetchAhead(): void {
  useEffect(() => {
    const life = new AbortController();
    const run = () => void fetchAhead(life.signal);
    let timer = setTimeout(run, CALM_MS);
    // A screen's own fetch shows that there is a connection, and often that there is news.
    const stop = queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      if (!event.query.isActive()) return;
      clearTimeout(timer);
      timer = setTimeout(run, CALM_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
      life.abort();
    };
  }, []);
}
