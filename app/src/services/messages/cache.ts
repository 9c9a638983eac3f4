import {
  getMessage,
  listMessages,
  type Message,
  type MessageFilter,
  type Page,
} from '@receptionist/contract';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { apiQuery } from '../queries';
import { queryClient } from '../queryClient';
import { type Action, countsAfter, messageAfter, pageByKey, passesFilter } from './actions';

// One message can sit in several lists and in its own entry. This module keeps the copies alike.

export type MessagePages = InfiniteData<Page<Message>>;
export interface MessageSearch {
  filter?: MessageFilter;
  q?: string;
}

/** The shortest page there is, for the counts that come with it. */
export const COUNTS_INPUT = { query: { limit: 1 } };
export const countsKey = apiQuery(listMessages, COUNTS_INPUT).queryKey;

const isList = ({ queryKey: [path, kind] }: Query) =>
  path === listMessages.path && kind === 'pages';
const isSingle = ({ queryKey: [path] }: Query) => path === getMessage.path;

function entries(isWanted: (query: Query) => boolean): Query[] {
  return queryClient
    .getQueryCache()
    .getAll()
    .filter((query) => query.state.data !== undefined && isWanted(query));
}

export function rowsOf(list: MessagePages): Message[] {
  return list.pages.flatMap((page) => page.items);
}

/** Every message on this device, by id. */
export function knownMessages(): Map<string, Message> {
  const copies = [
    ...entries(isSingle).flatMap(({ state }) => (state.error ? [] : (state.data as Message))),
    ...entries(isList).flatMap(({ state }) => rowsOf(state.data as MessagePages)),
  ];
  return new Map(copies.map((message) => [message.id, message]));
}

// `setState`, unlike `setQueryData`, leaves an entry as old and as due for a refresh as it was.
function updateCopies(update: (message: Message) => Message, except?: Query): void {
  for (const query of entries((each) => isSingle(each) && each !== except)) {
    const data = update(query.state.data as Message);
    if (data !== query.state.data) query.setState({ data });
  }
  for (const query of entries((each) => isList(each) && each !== except)) {
    const list = query.state.data as MessagePages;
    if (rowsOf(list).every((row) => update(row) === row)) continue;
    const pages = list.pages.map((page) => ({ ...page, items: page.items.map(update) }));
    query.setState({ data: { ...list, pages } });
  }
}

export function storeMessages(fresh: Message[], source?: Query): void {
  const byId = new Map(fresh.map((message) => [message.id, message]));
  updateCopies((copy) => {
    const latest = byId.get(copy.id) ?? copy;
    return latest === copy || JSON.stringify(latest) === JSON.stringify(copy) ? copy : latest;
  }, source);
}

/** The list with this message in its place, unless that lies below the pages loaded so far. */
export function withRow(list: MessagePages, message: Message): MessagePages {
  if (rowsOf(list).some(({ id }) => id === message.id)) return list;
  const home = list.pages.find(
    ({ items, nextCursor }) => !nextCursor || items.some((row) => pageByKey(message, row) < 0),
  );
  const pages = list.pages.map((page) =>
    page === home ? { ...page, items: [...page.items, message].sort(pageByKey) } : page,
  );
  return { ...list, pages };
}

function addToLists(message: Message): void {
  for (const query of entries(isList)) {
    const { filter, q } = (query.queryKey[2] as { query?: MessageSearch }).query ?? {};
    if (q || !passesFilter(message, filter)) continue;
    query.setState({ data: withRow(query.state.data as MessagePages, message) });
  }
}

/** A reply still on its way may be older than the action, and would undo it on screen. */
export function cancelMessageFetches(): Promise<void> {
  return queryClient.cancelQueries({
    predicate: ({ queryKey: [path] }) => path === listMessages.path || path === getMessage.path,
  });
}

/** Writes an action that the server has taken into the cache, with its reply if there is one. */
export function storeOutcome(action: Action, reply?: Message): void {
  if (reply) storeMessages([reply]);
  else updateCopies((message) => messageAfter(message, action));
  const message = action.kind === 'change' && (reply ?? knownMessages().get(action.before.id));
  if (message) addToLists(message);
  queryClient.setQueryData(countsKey, (counts) => counts && countsAfter(counts, action));
}

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;
  const query = event.query as Query;
  if (isSingle(query)) storeMessages([query.state.data as Message], query);
  if (isList(query)) {
    const { pages } = query.state.data as MessagePages;
    storeMessages(pages.at(query.state.fetchMeta?.fetchMore ? -1 : 0)?.items ?? [], query);
  }
});
