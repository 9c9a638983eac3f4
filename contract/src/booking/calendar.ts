import { z } from 'zod';
import { endpoint } from '../common/endpoint';
import { text } from '../common/fields';
import { asIssue, problem } from '../common/problems';

const providerSchema = z.enum(['hosted', 'google', 'calcom', 'acuity']);
export type CalendarProvider = z.infer<typeof providerSchema>;

const appointmentTypeSchema = z.object({
  id: z.string(),
  name: z.string(),
  minutes: z.number(),
  /** False when it demands an email address or other answers that a caller does not give. */
  bookableByPhone: z.boolean(),
});
export type AppointmentType = z.infer<typeof appointmentTypeSchema>;

const calendarLinkSchema = z.object({
  businessId: z.string(),
  /** Null until one is chosen. */
  provider: providerSchema.nullable(),
  /** `disconnected` also while an appointment type has yet to be chosen. */
  status: z.enum(['connected', 'disconnected', 'error']),
  /** The hosted calendar's secret, shown to admins only. */
  feedToken: z.string().nullable(),
  feedUrl: z.string().nullable(),
  lastSyncAt: z.string().nullable(),
  appointmentTypes: z.array(appointmentTypeSchema),
  appointmentTypeId: z.string().nullable(),
  /** The providers that this server can connect. */
  providers: z.array(providerSchema),
});
export type CalendarLink = z.infer<typeof calendarLinkSchema>;

export const getCalendar = endpoint({
  method: 'GET',
  path: '/calendar',
  access: 'member',
  summary: 'The calendar link. Credentials are never sent back',
  reply: calendarLinkSchema,
  staleOn: ['booking'],
});

// A key goes into a header, which takes visible ASCII only.
const keySchema = text(1, 500).refine(
  (key) => /^[!-~]*$/.test(key),
  asIssue(problem('calendar_key_refused', 'The provider does not accept this key.')),
);
const idAsText = z.union([text(1, 64), z.number().transform(String)]);

const calendarChoiceSchema = z.object({
  provider: providerSchema,
  /** Cal.com and Acuity. Left out, the stored key is kept. */
  apiKey: keySchema.optional(),
  /** Acuity. */
  userId: idAsText.optional(),
  appointmentTypeId: idAsText.optional(),
  /** Google: the code that the browser came back with, and the state that it left with. */
  code: text(1, 2000).optional(),
  state: text(1, 2000).optional(),
});
export type CalendarChoice = z.output<typeof calendarChoiceSchema>;

export const connectCalendar = endpoint({
  method: 'PUT',
  path: '/calendar',
  access: 'admin',
  summary: 'Choose a provider, give its credentials, or choose its appointment type',
  body: calendarChoiceSchema,
  reply: calendarLinkSchema,
});

export const disconnectCalendar = endpoint({
  method: 'DELETE',
  path: '/calendar',
  access: 'admin',
  summary: 'Forget the provider and its credentials. Bookings stay',
  reply: calendarLinkSchema,
});

export const replaceFeedAddress = endpoint({
  method: 'POST',
  path: '/calendar/feed',
  access: 'admin',
  summary: "Replace the hosted calendar's secret address. The old one stops working",
  reply: calendarLinkSchema,
});

export const startGoogleCalendar = endpoint({
  method: 'POST',
  path: '/calendar/google/start',
  access: 'admin',
  summary:
    "Google's consent page. The browser comes back to `returnUrl` with a `code` or an `error`",
  body: z.object({ returnUrl: text(1, 500) }),
  reply: z.object({ url: z.string(), state: z.string() }),
});
