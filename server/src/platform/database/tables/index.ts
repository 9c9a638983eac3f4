import type { AccountTables } from './accounts';
import type { BillingTables } from './billing';
import type { BookingTables } from './booking';
import type { CallTables } from './calls';
import type { HelpTables } from './help';
import type { PlatformTables } from './platform';
import type { SettingsTables } from './settings';
import type { TicketTables } from './tickets';

export type { BusinessRow } from './accounts';

/** Instants are epoch milliseconds, dates `YYYY-MM-DD`, money whole cents. */
export type Tables = PlatformTables &
  AccountTables &
  CallTables &
  BillingTables &
  TicketTables &
  SettingsTables &
  BookingTables &
  HelpTables;

/** Every other table has a `businessId`, and scoped queries see only their own rows of it. */
export const serverWideTables: ReadonlySet<string> = new Set([
  'serverFacts',
  'attempts',
  'users',
  'sessions',
  'identities',
  'signInFlows',
  'passwordResets',
  'invoiceNumbers',
]);
