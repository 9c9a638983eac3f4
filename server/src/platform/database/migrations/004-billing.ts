import {
  addIndex,
  belongsTo,
  createOwnedTable,
  type MigrationStep,
  primaryKey,
  required,
  startsAs,
} from './parts';

export const billing: MigrationStep = async (db, { jsonType }) => {
  await createOwnedTable(db, 'subscriptions')
    .addColumn('periodId', 'text', required)
    .addColumn('terms', jsonType, required)
    .addColumn('details', jsonType, required)
    .addColumn('firstTimeZone', 'text', required)
    .addColumn('wentLive', 'boolean', startsAs(false))
    .addPrimaryKeyConstraint('subscriptions_key', ['businessId'])
    .execute();

  await createOwnedTable(db, 'usagePeriods')
    .addColumn('id', 'text', primaryKey)
    .addColumn('periodStart', 'text', required)
    .addColumn('periodEnd', 'text', required)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('includedMinutes', 'integer', required)
    .addColumn('usedMinutes', 'integer', required)
    .addColumn('notBilledMinutes', 'integer', required)
    .addColumn('chargesFrom', 'bigint')
    .addColumn('alertedPercent', 'integer', required)
    .addUniqueConstraint('usagePeriods_start', ['businessId', 'startsAt'])
    .execute();

  await createOwnedTable(db, 'usageDays')
    .addColumn('periodId', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('calls', 'integer', required)
    .addColumn('minutes', 'integer', required)
    .addColumn('notBilledMinutes', 'integer', required)
    .addPrimaryKeyConstraint('usageDays_key', ['businessId', 'periodId', 'date'])
    .execute();

  await db.schema
    .createTable('invoiceNumbers')
    .addColumn('number', 'bigint', primaryKey)
    .addColumn('issuedOn', 'text', required)
    .addColumn('totalCents', 'bigint', required)
    .execute();

  await createOwnedTable(db, 'invoices')
    .addColumn('id', 'text', primaryKey)
    .addColumn('number', 'bigint', (column) => required(column).unique())
    .addColumn('periodId', 'text', (column) => required(column).unique())
    .addColumn('periodStart', 'text', required)
    .addColumn('periodEnd', 'text', required)
    .addColumn('lines', jsonType, required)
    .addColumn('totalCents', 'bigint', required)
    .addColumn('issuedOn', 'text', required)
    .addColumn('dueOn', 'text', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('paidAt', 'bigint')
    .addColumn('billedTo', jsonType, required)
    .addColumn('email', 'text')
    .addColumn('operator', jsonType, required)
    .execute();
  await addIndex(db, 'invoices', ['businessId', 'number', 'id']);

  await createOwnedTable(db, 'billingLog')
    .addColumn('id', 'text', primaryKey)
    .addColumn('position', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('byName', 'text')
    .addColumn('change', jsonType, required)
    .execute();
  await addIndex(db, 'billingLog', ['businessId', 'position', 'id']);

  await createOwnedTable(db, 'portalPasses')
    .addColumn('digest', 'text', primaryKey)
    .addColumn('kind', 'text', required)
    .addColumn('sessionId', 'text', belongsTo('sessions.id'))
    .addColumn('fromWeb', 'boolean', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'portalPasses', ['businessId']);
  await addIndex(db, 'portalPasses', ['sessionId']);
};
