import { foldedWords, type Message } from '@receptionist/contract';
import { type Action, messageAfter, pageByKey, passesFilter } from './actions';
import { knownMessages, type MessagePages, type MessageSearch, rowsOf, withRow } from './cache';

/** The server's search rule, on the words that the device has. */
function matchesSearch(message: Message, q: string): boolean {
  const words = foldedWords(`${message.callerName ?? ''} ${message.body}`);
  const numbers = `${message.callerE164 ?? ''} ${message.callbackE164 ?? ''}`;
  return foldedWords(q).every(
    (wanted) =>
      words.some((word) => word.startsWith(wanted)) ||
      (/^\d+$/.test(wanted) && numbers.includes(wanted.replace(/^0+(?=\d)/, ''))),
  );
}

function laidOver(rows: Message[], actions: readonly Action[], { filter }: MessageSearch) {
  return rows
    .map((row) => actions.reduce(messageAfter, row))
    .filter((row) => passesFilter(row, filter));
}

/** A list from the server as it will be after the waiting actions, which move rows in and out. */
export function rowsAfter(list: MessagePages, actions: readonly Action[], search: MessageSearch) {
  if (actions.length === 0 || search.q) return laidOver(rowsOf(list), actions, search);
  const known = knownMessages();
  const touched = actions.flatMap(
    (action) => (action.kind === 'change' && known.get(action.before.id)) || [],
  );
  return laidOver(rowsOf(touched.reduce(withRow, list)), actions, search);
}

/** Stands in for a list that the server has not sent, from the messages on this device. */
export function rowsOnDevice(actions: readonly Action[], search: MessageSearch): Message[] {
  const rows = [...knownMessages().values()].filter((row) => matchesSearch(row, search.q ?? ''));
  return laidOver(rows, actions, search).sort(pageByKey);
}
