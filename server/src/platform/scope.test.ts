import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { testServer } from '../testing/testServer';
import { serverWideTables } from './database/tables';

const server = testServer();

async function businessWithJob(kind) {
  const { business } = await server.openBusiness();
  const scope = await server.scopeOf(business.id);
  await scope.write((writer) => writer.enqueue({ kind }, {}, { runAt: Date.now() + 1e9 }));
  return scope;
}

test('a query that names no business still touches only its own', async () => {
  const [ours, theirs] = [await businessWithJob('ours'), await businessWithJob('theirs')];
  const probes = (scope) =>
    scope.db.selectFrom('jobs as j').select('kind').where('kind', 'in', ['ours', 'theirs']);
  const either = ours.db.selectFrom('jobs').select('kind');
  expect(
    await either.where((row) => row('kind', '=', 'ours').or('kind', '=', 'theirs')).execute(),
  ).toEqual([{ kind: 'ours' }]);

  const joined = ours.db.selectFrom('users').innerJoin('members', 'members.userId', 'users.id');
  expect(await joined.select('businessId').execute()).toEqual([{ businessId: ours.business.id }]);
  const nested = ours.db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', (q) => q.selectFrom('members').select('userId'));
  expect(await nested.execute()).toHaveLength(1);

  await ours.db.updateTable('jobs').set({ kind: 'changed' }).execute();
  await ours.db.deleteFrom('jobs').execute();
  expect(await probes(theirs).execute()).toEqual([{ kind: 'theirs' }]);
});

test("an insert cannot name another business's id", async () => {
  const [ours, theirs] = [await businessWithJob('ours'), await businessWithJob('theirs')];
  const row = {
    id: randomUUID(),
    businessId: theirs.business.id,
    kind: 'x',
    payload: '{}',
    runAt: 0,
    attempts: 0,
  };
  await expect(ours.db.insertInto('jobs').values(row).execute()).rejects.toThrow(/businessId/);
});

test('no table with a businessId is exempt from the filter', async () => {
  const tables = await server.platform.db.introspection.getTables();
  const owned = tables.filter(({ columns }) => columns.some(({ name }) => name === 'businessId'));
  expect(owned.length).toBeGreaterThan(0);
  expect(owned.filter(({ name }) => serverWideTables.has(name))).toEqual([]);
});

test('events go out after a commit, and never after a failure', async () => {
  const scope = await businessWithJob('ours');
  const seen = [];
  server.platform.services.events.subscribe(scope.business.id, {
    receive: ({ event }) => seen.push(event.id),
    interrupted() {},
  });
  const failing = scope.write(async (writer) => {
    writer.publish({ type: 'call', id: 'rolled back' });
    throw new Error('stop');
  });
  await expect(failing).rejects.toThrow('stop');
  await scope.write(async (writer) => writer.publish({ type: 'call', id: 'committed' }));
  await expect.poll(() => seen).toEqual(['committed']);
});

test('simultaneous writes to one business lose no update', async () => {
  const scope = await businessWithJob('ours');
  const grow = () =>
    scope.write((writer) => writer.updateBusiness({ name: `${writer.business.name}+` }));
  await Promise.all(Array.from({ length: 20 }, grow));
  expect((await server.scopeOf(scope.business.id)).business.name).toBe(
    `Test Plumbing${'+'.repeat(20)}`,
  );
});
