import { addIndex, type MigrationStep, primaryKey, required } from './parts';

export const platform: MigrationStep = async (db, engine) => {
  await db.schema
    .createTable('serverFacts')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();

  await db.schema
    .createTable('jobs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('businessId', 'text', (column) =>
      column.references('businesses.id').onDelete('cascade'),
    )
    .addColumn('kind', 'text', required)
    .addColumn('payload', engine.jsonType, required)
    .addColumn('runAt', 'bigint', required)
    .addColumn('attempts', 'integer', required)
    .execute();
  await addIndex(db, 'jobs', ['runAt']);

  await db.schema
    .createTable('attempts')
    .addColumn('key', 'text', primaryKey)
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .execute();
  await addIndex(db, 'attempts', ['resetsAt']);
};
