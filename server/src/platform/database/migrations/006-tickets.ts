import {
  addIndex,
  belongsTo,
  createOwnedTable,
  type MigrationStep,
  primaryKey,
  required,
} from './parts';

export const tickets: MigrationStep = async (db) => {
  await createOwnedTable(db, 'tickets')
    .addColumn('id', 'text', primaryKey)
    .addColumn('createdBy', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'tickets', ['businessId', 'updatedAt', 'id']);
  await addIndex(db, 'tickets', ['status']);

  await createOwnedTable(db, 'ticketEvents')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ticketId', 'text', belongsTo('tickets.id'))
    .addColumn('seq', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('authorType', 'text', required)
    .addColumn('authorName', 'text')
    .addColumn('body', 'text')
    .addColumn('newStatus', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'ticketEvents', ['ticketId', 'seq']);
  await addIndex(db, 'ticketEvents', ['businessId']);
};
