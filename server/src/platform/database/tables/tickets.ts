export type TicketTables = object;
