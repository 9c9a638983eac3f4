import { type BusinessEvent, type EventType, MINUTE_MS } from '@receptionist/contract';
import type { Query } from '@tanstack/react-query';
import { queryClient } from '../queryClient';

// A flood of events, such as an import, must not use up the member's rate limit.
const PROMPT_ROUNDS_A_MINUTE = 25;
const FLOOD_PAUSE_MS = 5000;

export async function refreshWhere(predicate: (query: Query) => boolean): Promise<void> {
  // A first load is not restarted, and its reply may have left the server before the change.
  const loading = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  if (loading.length > 0) {
    await queryClient.invalidateQueries({ predicate: (query) => loading.includes(query) });
  }
}

/** Refreshes what events touch: the first at once, and all that arrive meanwhile in one more round. */
export function createRefresher(businessId: string): (event: BusinessEvent) => void {
  const waiting = new Map<EventType, Set<string>>();
  const latestRounds = new Map<EventType, number[]>();

  function isTouched({ meta, queryKey }: Query, type: EventType, ids: Set<string>): boolean {
    if (!meta?.staleOn?.includes(type)) return false;
    const [path, , input] = queryKey as [string, string, { params: { id: string } }];
    const isOneRecord = path.startsWith(`/${type}s/:id`);
    return !isOneRecord || ids.has(input.params.id) || ids.has(businessId);
  }

  function isFlooded(type: EventType): boolean {
    const now = Date.now();
    const rounds = (latestRounds.get(type) ?? []).filter((at) => at > now - MINUTE_MS);
    latestRounds.set(type, [...rounds, now]);
    return rounds.length >= PROMPT_ROUNDS_A_MINUTE;
  }

  async function workOff(type: EventType, ids: Set<string>): Promise<void> {
    // Lets the rest of the same chunk join the first round.
    await Promise.resolve();
    while (ids.size > 0) {
      const round = new Set(ids);
      ids.clear();
      await refreshWhere((query) => isTouched(query, type, round));
      if (isFlooded(type)) await new Promise((resume) => setTimeout(resume, FLOOD_PAUSE_MS));
    }
    waiting.delete(type);
  }

  return ({ type, id }) => {
    if (waiting.get(type)?.add(id)) return;
    const ids = new Set([id]);
    waiting.set(type, ids);
    void workOff(type, ids);
  };
}
