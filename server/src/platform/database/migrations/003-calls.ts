import {
  addIndex,
  belongsTo,
  createOwnedTable,
  type MigrationStep,
  primaryKey,
  required,
  startsAs,
} from './parts';

export const calls: MigrationStep = async (db, engine) => {
  await createOwnedTable(db, 'calls')
    .addColumn('id', 'text', primaryKey)
    .addColumn('externalId', 'text', required)
    .addColumn('listed', 'boolean', startsAs(false))
    .addColumn('startedAt', 'bigint')
    .addColumn('durationSec', 'integer')
    .addColumn('billedMinutes', 'integer', startsAs(0))
    .addColumn('notBilledMinutes', 'integer', startsAs(0))
    .addColumn('invoicedMinutes', 'integer', startsAs(0))
    .addColumn('outcome', 'text')
    .addColumn('callerE164', 'text')
    .addColumn('callerName', 'text')
    .addColumn('callbackE164', 'text')
    .addColumn('summary', 'text')
    .addColumn('recordingKey', 'text')
    .addColumn('transferredTo', 'text')
    .addColumn('reportedOutcome', 'text')
    .addColumn('recordingDigest', 'text')
    .addColumn('message', 'text')
    .addColumn('messageId', 'text')
    .addColumn('erased', 'boolean', startsAs(false))
    .addUniqueConstraint('calls_externalId', ['businessId', 'externalId'])
    .execute();
  await addIndex(db, 'calls', ['businessId', 'startedAt', 'id']);
  await addIndex(db, 'calls', ['businessId', 'outcome', 'startedAt', 'id']);
  await addIndex(db, 'calls', ['businessId', 'callerE164', 'startedAt', 'id']);

  await createOwnedTable(db, 'transcripts')
    .addColumn('callId', 'text', (column) => belongsTo('calls.id')(column).primaryKey())
    .addColumn('turns', engine.jsonType, required)
    .execute();
  await addIndex(db, 'transcripts', ['businessId', 'callId']);

  await createOwnedTable(db, 'callDays')
    .addColumn('date', 'text', required)
    .addColumn('outcome', 'text', required)
    .addColumn('calls', 'integer', required)
    .addColumn('minutes', 'integer', required)
    .addPrimaryKeyConstraint('callDays_key', ['businessId', 'date', 'outcome'])
    .execute();

  await createOwnedTable(db, 'messages')
    .addColumn('id', 'text', primaryKey)
    .addColumn('callId', 'text', (column) => belongsTo('calls.id')(column).unique())
    .addColumn('createdAt', 'bigint', required)
    .addColumn('receivedAt', 'bigint', required)
    .addColumn('isRead', 'boolean', startsAs(false))
    .addColumn('isFlagged', 'boolean', startsAs(false))
    .addColumn('isDone', 'boolean', startsAs(false))
    .addColumn('done', engine.jsonType)
    .addColumn('calledBack', engine.jsonType)
    .execute();
  await addIndex(db, 'messages', ['businessId', 'createdAt', 'id']);
  for (const state of ['isRead', 'isFlagged', 'isDone']) {
    await addIndex(db, 'messages', ['businessId', state, 'createdAt', 'id']);
  }

  await createOwnedTable(db, 'messageCounts')
    .addColumn('unread', 'integer', required)
    .addColumn('todo', 'integer', required)
    .addColumn('lastReceivedAt', 'bigint', required)
    .addPrimaryKeyConstraint('messageCounts_key', ['businessId'])
    .execute();

  await engine.callIndex.create(db);
};
