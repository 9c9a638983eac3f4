import { randomUUID } from 'node:crypto';
import {
  type Endpoint,
  type ErrorReply,
  type InputArgs,
  pathOf,
  type ReplyOf,
} from '@receptionist/contract';
import { SetupError } from '../platform/errors';

export interface Upload {
  bytes: Blob;
}

export type ServerClient = <E extends Endpoint>(
  endpoint: E,
  ...args: InputArgs<E, Upload>
) => Promise<ReplyOf<E>>;

/** The server's own refusal, whose message names the cause. */
export class Refusal extends SetupError {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** Calls a running server over HTTP. Any failure becomes one line for the terminal. */
export function serverClient(server: string, token = ''): ServerClient {
  return async <E extends Endpoint>(endpoint: E, ...[input, upload]: InputArgs<E, Upload>) => {
    const {
      params,
      query = {},
      body,
    } = (input ?? {}) as { params?: object; query?: object; body?: object };
    const search = new URLSearchParams(
      Object.entries(query).filter(([, value]) => value !== undefined),
    );
    const response = await fetch(`${server}${pathOf(endpoint, params)}?${search}`, {
      method: endpoint.method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': upload ? 'application/octet-stream' : 'application/json',
        'idempotency-key': randomUUID(),
      },
      body: upload?.bytes ?? JSON.stringify(body),
    }).catch(() => {
      throw new SetupError(`No server answers at ${server}. Start it, or set PORT or PUBLIC_URL.`);
    });
    if (response.status === 204) return undefined as ReplyOf<E>;
    if (!response.headers.get('content-type')?.includes('json')) {
      throw new SetupError(
        `${server} answered ${response.status}, and not as an AI Receptionist server does.`,
      );
    }
    const reply: unknown = await response.json();
    if (!response.ok) throw new Refusal(response.status, (reply as ErrorReply).error.message);
    return reply as ReplyOf<E>;
  };
}
