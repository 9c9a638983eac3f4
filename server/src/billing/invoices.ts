import {
  type BackOfficeInvoice,
  type BillingFacts,
  isoInstant,
  type listAllInvoices,
  type Page,
  type PageQuery,
  type ParsedInputOf,
  sumOf,
} from '@receptionist/contract';
import type { Db } from '../platform/database/engine';
import { pageByKey } from '../platform/database/paging';
import type { InvoiceRow } from '../platform/database/tables/billing';
import type { Reader, Scope } from '../platform/scope';
import { openAccount } from './account';

export type InvoiceQuery = ParsedInputOf<typeof listAllInvoices>['query'];

/** The reply's schema drops what only the back office may see. */
export function toInvoice({ paidAt, dueAt, ...row }: InvoiceRow): BackOfficeInvoice {
  return {
    ...row,
    status: paidAt === null ? 'open' : 'paid',
    overdue: paidAt === null && dueAt <= Date.now(),
    paidAt: paidAt === null ? null : isoInstant(paidAt),
  };
}

export function pageOfInvoices(
  db: Db,
  { businessId, status, number, ...page }: InvoiceQuery,
): Promise<Page<BackOfficeInvoice>> {
  let invoices = db.selectFrom('invoices').selectAll();
  if (businessId) invoices = invoices.where('businessId', '=', businessId);
  if (number) invoices = invoices.where('number', '=', number);
  if (status) invoices = invoices.where('paidAt', status === 'open' ? 'is' : 'is not', null);
  return pageByKey(invoices, { table: 'invoices', column: 'number' }, page, toInvoice);
}

export async function readInvoices(
  scope: Scope,
  page: PageQuery,
): Promise<Page<BackOfficeInvoice>> {
  await openAccount(scope);
  return pageOfInvoices(scope.db, page);
}

export async function findInvoice(db: Db, id: string): Promise<BackOfficeInvoice> {
  return toInvoice(
    await db.selectFrom('invoices').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
  );
}

export async function overdueOf({ db }: Reader): Promise<BillingFacts['overdue']> {
  const overdue = await db
    .selectFrom('invoices')
    .select(['dueOn', 'totalCents'])
    .where('paidAt', 'is', null)
    .where('dueAt', '<=', Date.now())
    .orderBy('number')
    .execute();
  return overdue[0]
    ? { dueOn: overdue[0].dueOn, cents: sumOf(overdue, ({ totalCents }) => totalCents) }
    : null;
}
