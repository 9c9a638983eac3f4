import {
  addIndex,
  createOwnedTable,
  type MigrationStep,
  primaryKey,
  required,
  startsAs,
} from './parts';

export const calls: MigrationStep = async (db) => {
  await createOwnedTable(db, 'calls')
    .addColumn('id', 'text', primaryKey)
    .addColumn('externalId', 'text', required)
    .addColumn('listed', 'boolean', startsAs(false))
    .addColumn('startedAt', 'bigint')
    .addColumn('localDate', 'text')
    .addColumn('durationSec', 'integer')
    .addColumn('billedMinutes', 'integer', startsAs(0))
    .addColumn('notBilledMinutes', 'integer', startsAs(0))
    .addColumn('outcome', 'text')
    .addColumn('callerE164', 'text')
    .addColumn('callerName', 'text')
    .addColumn('callbackE164', 'text')
    .addColumn('summary', 'text')
    .addColumn('recordingKey', 'text')
    .addColumn('transferredTo', 'text')
    .addUniqueConstraint('calls_externalId', ['businessId', 'externalId'])
    .execute();
  await addIndex(db, 'calls', ['businessId', 'startedAt', 'id']);
};
