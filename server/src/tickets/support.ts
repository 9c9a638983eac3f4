import type { answerTicket, ParsedInputOf, TicketWithEvents } from '@receptionist/contract';
import { notifyMembers } from '../notifications/notify';
import { notFound } from '../platform/errors';
import { findScope, type Scope, type Writer } from '../platform/scope';
import type { Platform } from '../platform/services';
import { ticketText } from './texts';
import { addStep, readTicket } from './timeline';

export async function scopeOfTicket(platform: Platform, id: string): Promise<Scope> {
  const { businessId } = await platform.db
    .selectFrom('tickets')
    .select('businessId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const scope = await findScope(platform, businessId);
  if (!scope) throw notFound();
  return scope;
}

export async function writeAsSupport(
  writer: Writer,
  ticketId: string,
  eventId: string,
  { body, resolve }: ParsedInputOf<typeof answerTicket>['body'],
): Promise<TicketWithEvents> {
  const isNews = await addStep(writer, ticketId, {
    id: eventId,
    authorType: 'support',
    authorName: null,
    body,
    status: resolve ? 'resolved' : 'awaiting_customer',
  });
  const ticket = await readTicket(writer, ticketId);
  if (isNews) {
    await notifyMembers(writer, {
      type: 'ticket',
      id: ticketId,
      audience: 'team',
      text: (language) => ({
        title: ticketText(language, resolve ? 'resolved' : 'replied', { subject: ticket.subject }),
        body: body ?? ticketText(language, 'replyToReopen'),
      }),
    });
  }
  return ticket;
}
