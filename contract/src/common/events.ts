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

/** What a notification can be about, and so where a tap on it leads. */
export const notificationTargetSchema = z.object({
  type: z.enum(['call', 'message', 'ticket', 'usage', 'billing']),
  id: z.string(),
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** `notificationId` is the same in the stream's event, so that the app shows the pair once. */
export const pushPayloadSchema = notificationTargetSchema.extend({
  notificationId: z.string().optional(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

/** The stream sends a comment this often, so a client can tell a quiet line from a dead one. */
export const HEARTBEAT_MS = 20_000;

export const streamEvents = endpoint({
  method: 'GET',
  path: '/events',
  access: 'member',
  summary: "Server-sent events for the member's business",
});
