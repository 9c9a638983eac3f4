import { randomUUID } from 'node:crypto';
import {
  type Endpoint,
  type ErrorReply,
  type InputArgs,
  pathOf,
  type ReplyOf,
} from '@receptionist/contract';
import { listeningUrl, loadConfig } from '../platform/config';
import { SetupError } from '../platform/errors';
import { loadSecrets } from '../platform/secrets';

interface Upload {
  bytes: Blob;
}

/** Calls the running server with `OPERATOR_KEY`. A refusal becomes one line for the terminal. */
export async function backOffice<E extends Endpoint>(
  endpoint: E,
  ...[input, upload]: InputArgs<E, Upload>
): Promise<ReplyOf<E>> {
  const {
    params,
    query = {},
    body,
  } = (input ?? {}) as { params?: object; query?: object; body?: object };
  const config = loadConfig(process.env);
  const server = config.PUBLIC_URL ?? listeningUrl(config.HOST, config.PORT);
  const search = new URLSearchParams(
    Object.entries(query).filter(([, value]) => value !== undefined),
  );
  const response = await fetch(`${server}${pathOf(endpoint, params)}?${search}`, {
    method: endpoint.method,
    headers: {
      authorization: `Bearer ${config.OPERATOR_KEY ?? loadSecrets(config).OPERATOR_KEY}`,
      'content-type': upload ? 'application/octet-stream' : 'application/json',
      'idempotency-key': randomUUID(),
    },
    body: upload?.bytes ?? JSON.stringify(body),
  }).catch(() => {
    throw new SetupError(`No server answers at ${server}. Start it, or set PORT or PUBLIC_URL.`);
  });
  if (response.status === 401) {
    throw new SetupError(`${server} has another OPERATOR_KEY. Set that, or the server's DATA_DIR.`);
  }
  if (!response.headers.get('content-type')?.includes('json') && response.status !== 204) {
    throw new SetupError(
      `${server} answered ${response.status}, and not as an AI Receptionist server does.`,
    );
  }
  const reply: unknown = response.status === 204 ? undefined : await response.json();
  if (!response.ok) throw new SetupError((reply as ErrorReply).error.message);
  return reply as ReplyOf<E>;
}
