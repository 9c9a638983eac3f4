import { addIndex, createOwnedTable, type MigrationStep, primaryKey, required } from './parts';

export const settings: MigrationStep = async (db, engine) => {
  await createOwnedTable(db, 'hoursIntervals')
    .addColumn('weekday', 'integer', required)
    .addColumn('openMin', 'integer', required)
    .addColumn('closeMin', 'integer', required)
    .addPrimaryKeyConstraint('hoursIntervals_key', ['businessId', 'weekday', 'openMin'])
    .execute();

  await createOwnedTable(db, 'mobileCodes')
    .addColumn('digest', 'text', required)
    .addColumn('sentTo', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('wrongAttempts', 'integer', required)
    .addPrimaryKeyConstraint('mobileCodes_key', ['businessId'])
    .execute();

  await createOwnedTable(db, 'transferRules')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('triggerType', 'text', required)
    .addColumn('keywords', engine.jsonType, required)
    .addColumn('destinationE164', 'text', required)
    .addColumn('onlyDuringHours', 'boolean', required)
    .addColumn('priority', 'integer', required)
    .addColumn('active', 'boolean', required)
    .execute();
  await addIndex(db, 'transferRules', ['businessId', 'priority']);

  await createOwnedTable(db, 'trainingDocs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('title', 'text', required)
    .addColumn('mimeType', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('failureReason', 'text')
    .addColumn('storageKey', 'text', required)
    .addColumn('textKey', 'text')
    .addColumn('uploadedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'trainingDocs', ['businessId', 'uploadedAt', 'id']);

  // The back office pages through every business.
  await addIndex(db, 'businesses', ['createdAt', 'id']);
};
