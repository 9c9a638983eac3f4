import { z } from 'zod';
import { endpoint } from '../common/endpoint';
import { idParams, pageOf, pageQuery } from '../common/fields';
import { asIssue, problem } from '../common/problems';
import { ticketReplyText, ticketSchema, ticketStatuses, ticketWithEventsSchema } from './ticket';

const queuedTicketSchema = ticketSchema.extend({
  businessName: z.string(),
  /** The business has the `priority_support` add-on. */
  priority: z.boolean(),
});
export type QueuedTicket = z.infer<typeof queuedTicketSchema>;

export const listSupportQueue = endpoint({
  method: 'GET',
  path: '/backoffice/tickets',
  access: 'operator',
  summary:
    'Tickets with priority support first, then the longest waiting. Without `status`, all unresolved',
  query: pageQuery.extend({ status: z.enum(ticketStatuses).optional() }),
  reply: pageOf(queuedTicketSchema),
});

export const getSupportTicket = endpoint({
  method: 'GET',
  path: '/backoffice/tickets/:id',
  access: 'operator',
  summary: "Any business's ticket with its events, oldest first",
  params: idParams,
  reply: ticketWithEventsSchema.extend({ businessName: z.string() }),
});

export const answerTicket = endpoint({
  method: 'POST',
  path: '/backoffice/tickets/:id/events',
  access: 'operator',
  summary: 'Answer a ticket as support, resolve it, or both',
  creates: true,
  params: idParams,
  body: z
    .object({ body: ticketReplyText.optional(), resolve: z.boolean().optional() })
    .refine(
      ({ body, resolve }) => body !== undefined || resolve,
      asIssue(problem('required', 'Give a reply in body, or set resolve to true.'), ['body']),
    ),
  reply: ticketWithEventsSchema,
});
