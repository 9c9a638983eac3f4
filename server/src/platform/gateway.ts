import { problem } from '@receptionist/contract';
import { Webhook } from 'standardwebhooks';
import { ApiError } from './errors';
import type { Job } from './jobs';
import type { Writer } from './scope';
import type { Services } from './services';

export type GatewayMessage =
  | { type: 'sms'; data: { to: string; text: string } }
  | {
      type: 'push';
      data: {
        token: string;
        platform: string | null;
        title: string;
        body: string;
        payload: object;
      };
    };

const TIMEOUT_MS = 10_000;
const GONE = 410;

/** Posts to the operator's gateway, signed as Standard Webhooks. */
export const gatewayDelivery: Job<GatewayMessage> = {
  kind: 'gateway',
  maxAttempts: 12,
  async run({ services: { config, secrets } }, { id, payload }) {
    if (!config.GATEWAY_URL) throw new Error('GATEWAY_URL is not set.');
    const now = new Date();
    const body = JSON.stringify({ ...payload, timestamp: now.toISOString() });
    const response = await fetch(config.GATEWAY_URL, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
        'webhook-signature': new Webhook(secrets.GATEWAY_SECRET).sign(id, now, body),
      },
      body,
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok && response.status !== GONE) {
      throw new Error(`The gateway answered ${response.status}.`);
    }
  },
};

export function canSendTexts({ config, printOutgoing }: Services): boolean {
  return Boolean(config.GATEWAY_URL ?? printOutgoing);
}

export async function sendText(writer: Writer, to: string, text: string): Promise<void> {
  const { config, printOutgoing } = writer.services;
  if (config.GATEWAY_URL)
    return writer.enqueue(gatewayDelivery, { type: 'sms', data: { to, text } });
  if (printOutgoing) return printOutgoing(`Text to ${to}: ${text}`);
  throw new ApiError(
    503,
    problem('texts_unavailable', 'This server cannot send texts: GATEWAY_URL is not set.'),
  );
}
