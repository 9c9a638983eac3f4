import {
  addIndex,
  belongsTo,
  createOwnedTable,
  type MigrationStep,
  primaryKey,
  required,
  startsAs,
} from './parts';

export const accounts: MigrationStep = async (db) => {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('passwordHash', 'text')
    .addColumn('name', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('generation', 'integer', required)
    .addColumn('refreshedAt', 'bigint', required)
    .addColumn('pushToken', 'text')
    .addColumn('pushPlatform', 'text')
    .execute();
  await addIndex(db, 'sessions', ['userId']);
  await addIndex(db, 'sessions', ['pushToken']);

  await db.schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('email', 'text')
    .addColumn('sealedToken', 'text')
    .addPrimaryKeyConstraint('identities_key', ['provider', 'subject'])
    .addUniqueConstraint('identities_onePerProvider', ['userId', 'provider'])
    .execute();

  await db.schema
    .createTable('signInFlows')
    .addColumn('keyDigest', 'text', primaryKey)
    .addColumn('sealed', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'signInFlows', ['expiresAt']);

  await db.schema
    .createTable('passwordResets')
    .addColumn('userId', 'text', (column) => belongsTo('users.id')(column).primaryKey())
    .addColumn('codeDigest', 'text', (column) => required(column).unique())
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('businesses')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('region', 'text')
    .addColumn('mobileE164', 'text', required)
    .addColumn('mobileVerified', 'boolean', startsAs(false))
    .addColumn('lastVerifiedE164', 'text')
    .addColumn('fallbackE164', 'text')
    .addColumn('receptionistE164', 'text', (column) => column.unique())
    .addColumn('status', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('bookingEnabled', 'boolean', startsAs(false))
    .addColumn('slotMinutes', 'integer', startsAs(30))
    .addColumn('hoursSavedAt', 'bigint')
    .addColumn('firstLiveAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deletedAt', 'bigint')
    .execute();

  await createOwnedTable(db, 'members')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', (column) => belongsTo('users.id')(column).unique())
    .addColumn('role', 'text', required)
    .addColumn('language', 'text')
    .addColumn('notifyCalls', 'boolean', startsAs(true))
    .addColumn('notifyMessages', 'boolean', startsAs(true))
    .addColumn('notifyTickets', 'boolean', startsAs(true))
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'members', ['businessId']);

  await createOwnedTable(db, 'invites')
    .addColumn('id', 'text', primaryKey)
    .addColumn('codeDigest', 'text', (column) => required(column).unique())
    .addColumn('isUsed', 'boolean', startsAs(false))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'invites', ['businessId']);
};
