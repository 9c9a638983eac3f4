import { problem, type PushPayload, type PushPlatform } from '@receptionist/contract';
import { Webhook } from 'standardwebhooks';
import { ApiError } from './errors';
import type { Job } from './jobs';
import type { Writer } from './scope';
import type { Services } from './services';

export interface Push {
  token: string;
  platform: PushPlatform | null;
  title: string;
  body: string;
  payload: PushPayload;
}

export type GatewayMessage =
  { type: 'sms'; data: { to: string; text: string } } | { type: 'push'; data: Push };

const TIMEOUT_MS = 10_000;
const GONE = 410;

/** The Standard Webhooks headers of one attempt. */
export function signedHeaders(
  secret: string,
  id: string,
  sentAt: Date,
  body: string,
): Record<string, string> {
  return {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
  };
}

/** Throws when it is worth trying again. `id` stays the same, so the gateway can drop a repeat. */
export async function postToGateway(
  { config, secrets }: Services,
  id: string,
  message: GatewayMessage,
): Promise<void> {
  if (!config.GATEWAY_URL) throw new Error('GATEWAY_URL is not set.');
  const now = new Date();
  const body = JSON.stringify({ ...message, timestamp: now.toISOString() });
  const response = await fetch(config.GATEWAY_URL, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...signedHeaders(secrets.GATEWAY_SECRET, id, now, body),
    },
    body,
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok && response.status !== GONE) {
    throw new Error(`The gateway answered ${response.status}.`);
  }
}

export const gatewayDelivery: Job<GatewayMessage> = {
  kind: 'gateway',
  maxAttempts: 12,
  run: ({ services }, { id, payload }) => postToGateway(services, id, payload),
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
