import { useNavigation } from '@react-navigation/native';
import { type CallFilters, exportCalls } from '@receptionist/contract';
import { useEffect, useRef } from 'react';
import { useSearch } from './useSearch';

export type ChosenFilters = Omit<CallFilters, 'q'>;

const { shape } = exportCalls.query;
const NONE = { outcome: undefined, from: undefined, to: undefined, caller: undefined };

/** The Calls tab's search and filters. The filters live in its route, so that other screens can set them. */
export function useCallFilters(params: ChosenFilters | undefined) {
  const navigation = useNavigation<{ setParams(change: ChosenFilters): void }>();
  const search = useSearch();
  const { setText } = search;

  // Filters that another screen sent must show their calls, not those of a forgotten search.
  const isOwnChange = useRef(false);
  useEffect(() => {
    if (!isOwnChange.current) setText('');
    isOwnChange.current = false;
  }, [params, setText]);

  function change(chosen: ChosenFilters): void {
    isOwnChange.current = true;
    navigation.setParams(chosen);
  }

  function clear(): void {
    setText('');
    change(NONE);
  }

  // A link can hold anything.
  const filters: CallFilters = {
    outcome: shape.outcome.safeParse(params?.outcome).data,
    from: shape.from.safeParse(params?.from).data,
    to: shape.to.safeParse(params?.to).data,
    caller: shape.caller.safeParse(params?.caller).data,
    q: search.q,
  };
  return { filters, search, change, clear };
}
