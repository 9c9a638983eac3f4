import type { Ticket, TicketEvent } from '@receptionist/contract';
import type { Owned } from './columns';

export interface TicketTables {
  tickets: Owned & Omit<Ticket, 'businessId' | 'updatedAt'> & { updatedAt: number };
  ticketEvents: Owned &
    Omit<TicketEvent, 'createdAt'> & {
      /** Orders a ticket's events, several of which can share an instant. */
      seq: number;
      createdAt: number;
    };
}
