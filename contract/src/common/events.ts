import { z } from 'zod';
import { endpoint } from './endpoint';

export const eventTypes = [
  'call',
  'message',
  'usage',
  'billing',
  'ticket',
  'business',
  'team',
  'settings',
  'booking',
] as const;
export type EventType = (typeof eventTypes)[number];

/** A hint that something changed. `id` is the record's, or the business's when there is no single record. */
export const businessEventSchema = z.object({
  type: z.enum(eventTypes),
  id: z.string(),
  notification: z.object({ id: z.string(), title: z.string(), body: z.string() }).optional(),
});
export type BusinessEvent = z.infer<typeof businessEventSchema>;

/** The stream sends a comment this often, so a client can tell a quiet line from a dead one. */
export const HEARTBEAT_MS = 20_000;

export const streamEvents = endpoint({
  method: 'GET',
  path: '/events',
  access: 'member',
  summary: "Server-sent events for the member's business",
});
