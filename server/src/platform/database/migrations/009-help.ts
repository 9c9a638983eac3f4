import {
  addIndex,
  belongsTo,
  createOwnedTable,
  type MigrationStep,
  primaryKey,
  required,
} from './parts';

export const help: MigrationStep = async (db) => {
  await createOwnedTable(db, 'helpMessages')
    .addColumn('id', 'text', primaryKey)
    .addColumn('memberId', 'text', belongsTo('members.id'))
    .addColumn('role', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('lang', 'text', required)
    .addColumn('article', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'helpMessages', ['memberId', 'createdAt', 'id']);
  await addIndex(db, 'helpMessages', ['businessId']);
};
