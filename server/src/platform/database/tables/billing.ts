import type {
  BillingDetails,
  Catalogue,
  InvoiceLine,
  LedgerDay,
  LoggedChange,
  Period,
  Terms,
} from '@receptionist/contract';
import type { Generated, Selectable } from 'kysely';
import type { Json, Owned } from './columns';

export interface BillingTables {
  subscriptions: Owned & {
    /** The open period. */
    periodId: string;
    terms: Json<Terms>;
    details: Json<BillingDetails>;
    /** The zone at onboarding, in which the periods before the first are laid out. */
    firstTimeZone: string;
    /** Whether billing has taken the business's `firstLiveAt` into account. */
    wentLive: Generated<boolean>;
  };
  /** Periods never overlap, and every listed call that has started lies in one. */
  usagePeriods: Owned &
    Period & {
      id: string;
      includedMinutes: number;
      /** Calls that started earlier are free. Null before the first period and while cancelled. */
      chargesFrom: number | null;
      /** The highest share of the allowance, in percent, that the admins have been told of. */
      alertedPercent: number;
    };
  usageDays: Owned & LedgerDay & { periodId: string };
  /** Each holds all that it shows, so it never changes and needs no other row. */
  invoices: Owned & {
    id: string;
    number: number;
    periodId: string;
    periodStart: string;
    periodEnd: string;
    lines: Json<InvoiceLine[]>;
    totalCents: number;
    issuedOn: string;
    dueOn: string;
    dueAt: number;
    paidAt: number | null;
    billedTo: Json<BillingDetails>;
    email: string | null;
    operator: Json<Catalogue['operator']>;
  };
  /** What remains of an invoice once its business is gone. */
  invoiceNumbers: { number: number; issuedOn: string; totalCents: number };
  billingLog: Owned & {
    id: string;
    position: number;
    createdAt: number;
    byName: string | null;
    change: Json<LoggedChange>;
  };
  /** A link to the portal, and then the visit that it was exchanged for. */
  portalPasses: Owned & {
    digest: string;
    kind: 'link' | 'visit';
    sessionId: string;
    /** Whether the way back leads to the web build and not the phone app. */
    fromWeb: boolean;
    expiresAt: number;
  };
}

export type PeriodRow = Omit<Selectable<BillingTables['usagePeriods']>, 'businessId'>;
export type InvoiceRow = Selectable<BillingTables['invoices']>;
