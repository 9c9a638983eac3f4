import {
  type createTicket,
  type Page,
  type PageQuery,
  type ParsedInputOf,
  problem,
  type Ticket,
  type TicketWithEvents,
} from '@receptionist/contract';
import { pageByKey } from '../platform/database/paging';
import { ApiError, conflict } from '../platform/errors';
import type { ActingMember } from '../platform/http/identity';
import type { Reader, Writer } from '../platform/scope';
import { addStep, readTicket, toTicket } from './timeline';

export function pageOfTickets({ db }: Reader, page: PageQuery): Promise<Page<Ticket>> {
  const tickets = db.selectFrom('tickets').selectAll();
  return pageByKey(tickets, { table: 'tickets', column: 'updatedAt' }, page, toTicket);
}

export async function writeAsMember(
  writer: Writer,
  member: ActingMember,
  ticketId: string,
  entry: { id: string; body: string },
): Promise<TicketWithEvents> {
  const author = { authorType: 'member', authorName: member.name } as const;
  await addStep(writer, ticketId, { ...entry, ...author, status: 'open' });
  return readTicket(writer, ticketId);
}

export async function openTicket(
  writer: Writer,
  member: ActingMember,
  id: string,
  { body, ...details }: ParsedInputOf<typeof createTicket>['body'],
): Promise<TicketWithEvents> {
  await writer.db
    .insertInto('tickets')
    .values({ ...details, id, createdBy: member.id, status: 'open', updatedAt: Date.now() })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return writeAsMember(writer, member, id, { id, body });
}

export async function removeTicket(
  writer: Writer,
  member: ActingMember,
  id: string,
): Promise<void> {
  const { createdBy, status } = await readTicket(writer, id);
  if (createdBy !== member.id) {
    throw new ApiError(
      403,
      problem('not_your_ticket', 'Only the member who opened a ticket can delete it.'),
    );
  }
  if (status !== 'open') {
    throw conflict(problem('ticket_not_open', 'A ticket can be deleted only while it is open.'));
  }
  await writer.db.deleteFrom('tickets').where('id', '=', id).execute();
  writer.publish({ type: 'ticket', id });
}
