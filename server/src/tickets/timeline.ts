import { randomUUID } from 'node:crypto';
import {
  isoInstant,
  type Ticket,
  type TicketEvent,
  type TicketStatus,
  type TicketWithEvents,
} from '@receptionist/contract';
import { notFound } from '../platform/errors';
import type { Reader, Writer } from '../platform/scope';

export function toTicket(row: Omit<Ticket, 'updatedAt'> & { updatedAt: number }): Ticket {
  return { ...row, updatedAt: isoInstant(row.updatedAt) };
}

export async function readTicket({ db }: Reader, id: string): Promise<TicketWithEvents> {
  const ticket = await db
    .selectFrom('tickets')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const events = await db
    .selectFrom('ticketEvents')
    .selectAll()
    .where('ticketId', '=', id)
    .orderBy('seq')
    .execute();
  return {
    ...toTicket(ticket),
    events: events.map((event) => ({ ...event, createdAt: isoInstant(event.createdAt) })),
  };
}

interface Step extends Pick<TicketEvent, 'authorType' | 'authorName'> {
  /** Goes to the step's first event, by which a repeat is known. */
  id: string;
  body?: string;
  status: TicketStatus;
}

/** Writes the step's text, then its change of status. False when it has nothing to add. */
export async function addStep(
  writer: Writer,
  ticketId: string,
  { id, body, status, ...author }: Step,
): Promise<boolean> {
  const { events, status: before } = await readTicket(writer, ticketId);
  if (events.some((event) => event.id === id)) return false;
  const added: Pick<TicketEvent, 'kind' | 'body' | 'newStatus'>[] = [];
  if (body) added.push({ kind: events.length > 0 ? 'reply' : 'created', body, newStatus: null });
  if (status !== before) added.push({ kind: 'status_change', body: null, newStatus: status });
  if (added.length === 0) return false;

  const now = Date.now();
  const rows = added.map((event, index) => ({
    ...event,
    ...author,
    id: index === 0 ? id : randomUUID(),
    ticketId,
    seq: events.length + index,
    createdAt: now,
  }));
  await writer.db.insertInto('ticketEvents').values(rows).execute();
  await writer.db
    .updateTable('tickets')
    .set({ status, updatedAt: now })
    .where('id', '=', ticketId)
    .execute();
  writer.publish({ type: 'ticket', id: ticketId });
  return true;
}
