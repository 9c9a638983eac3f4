import { addIndex, createOwnedTable, type MigrationStep, primaryKey, required } from './parts';

export const booking: MigrationStep = async (db, engine) => {
  await createOwnedTable(db, 'calendarLinks')
    .addColumn('provider', 'text')
    .addColumn('status', 'text', required)
    .addColumn('feedToken', 'text', (column) => column.notNull().unique())
    .addColumn('sealedCredentials', 'text')
    .addColumn('appointmentTypes', engine.jsonType, required)
    .addColumn('appointmentTypeId', 'text')
    .addColumn('lastSyncAt', 'bigint')
    .addPrimaryKeyConstraint('calendarLinks_key', ['businessId'])
    .execute();

  const createSlotTable = (name: string) =>
    createOwnedTable(db, name)
      .addColumn('id', 'text', primaryKey)
      .addColumn('externalId', 'text', required)
      .addColumn('startsAt', 'bigint', required)
      .addColumn('endsAt', 'bigint', required)
      .addColumn('provider', 'text', required);

  await createSlotTable('bookings')
    .addColumn('reference', 'text', required)
    .addColumn('sequence', 'integer', required)
    .addColumn('changedAt', 'bigint', required)
    .addColumn('callExternalId', 'text')
    .addColumn('callerE164', 'text')
    .addColumn('callerName', 'text')
    .addColumn('note', 'text')
    .addUniqueConstraint('bookings_externalId', ['businessId', 'externalId'])
    .execute();
  await addIndex(db, 'bookings', ['businessId', 'startsAt', 'id']);
  await addIndex(db, 'bookings', ['businessId', 'callExternalId']);

  await createSlotTable('slotHolds').addColumn('askingUntil', 'bigint', required).execute();
  await addIndex(db, 'slotHolds', ['businessId']);
};
