import { z } from 'zod';
import { businessSchema } from '../accounts/business';
import { endpoint } from '../common/endpoint';
import { businessParams, instantSchema, text } from '../common/fields';
import { getAnswering } from '../usage/answering';
import { trainingDocSchema } from './documents';
import { hoursIntervalSchema } from './hours';

const agentConfigSchema = z.object({
  ...getAnswering.reply.shape,
  openNow: z.boolean(),
  ...businessSchema.pick({ name: true, language: true, timeZone: true }).shape,
  hours: z.array(hoursIntervalSchema),
  booking: z.object({ enabled: z.boolean(), slotMinutes: z.number() }),
  /** A document never changes, so an agent can keep its text by `id`. */
  documents: z.array(
    trainingDocSchema.pick({ id: true, title: true, mimeType: true }).extend({
      /** The whole text in UTF-8, good for an hour. */
      textUrl: z.string(),
    }),
  ),
});
export type AgentConfig = z.infer<typeof agentConfigSchema>;

export const getAgentConfig = endpoint({
  method: 'GET',
  path: '/agent/businesses/:businessId/config',
  access: 'agent',
  summary: 'What the agent needs to take a call. Unless `answering`, it forwards to `forwardTo`',
  params: businessParams,
  reply: agentConfigSchema,
});

export const findTransfer = endpoint({
  method: 'POST',
  path: '/agent/businesses/:businessId/transfer',
  access: 'agent',
  summary: "Where to transfer a call, by the business's rules. Null when none matches",
  params: businessParams,
  body: z.object({
    text: z.string().max(20_000),
    urgent: z.boolean().nullish(),
    at: instantSchema.nullish(),
  }),
  reply: z.object({ destinationE164: z.string().nullable() }),
});

export const findBusinessByNumber = endpoint({
  method: 'GET',
  path: '/agent/numbers/:e164',
  access: 'agent',
  summary: 'The business whose receptionist number was dialled',
  params: z.object({ e164: text(1, 64) }),
  reply: z.object({ businessId: z.string() }),
});
