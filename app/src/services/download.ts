import { MINUTE_MS } from '@receptionist/contract';
import { http, presentSession } from './api';

const TIMEOUT_MS = 5 * MINUTE_MS;

/** `url` is a member's route, such as `exportCalls.path`, or an absolute signed address. */
export async function download(url: string, query?: object): Promise<Uint8Array<ArrayBuffer>> {
  const actingFor = presentSession();
  const { data } = await http.get<ArrayBuffer>(url, {
    params: query,
    responseType: 'arraybuffer',
    timeout: TIMEOUT_MS,
    actingFor: url.startsWith('/') ? actingFor : undefined,
  });
  // Throws if the member has signed out meanwhile, so that nothing of theirs is saved afterwards.
  actingFor();
  return new Uint8Array(data);
}
