import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import {
  assignReceptionistNumber,
  findBusinessByNumber,
  listDocuments,
} from '@receptionist/contract';
import { expect, onTestFinished, test } from 'vitest';
import { TEST_KEYS, type TestBusiness } from '../../../testing/apiClient';
import { testServer } from '../testing/testServer';

const server = testServer();

const assign = (owner: TestBusiness, receptionistE164: string | null) =>
  owner.operator.send(assignReceptionistNumber, {
    params: { businessId: owner.business.id },
    body: { receptionistE164 },
  });
const lookUp = (owner: TestBusiness, e164: string) =>
  owner.agent.send(findBusinessByNumber, { params: { e164 } });

test('a receptionist number leads to one business at a time', async () => {
  const [one, other] = await Promise.all([server.openBusiness(), server.openBusiness()]);
  expect((await assign(one, '(415) 555-0150')).data.receptionistE164).toBe('+14155550150');
  for (const dialled of ['+14155550150', '14155550150']) {
    expect((await lookUp(one, dialled)).data).toEqual({ businessId: one.business.id });
  }
  expect((await assign(other, '+14155550150')).data.error.code).toBe('number_taken');
  expect((await assign(other, '555')).status).toBe(422);
  await assign(one, null);
  expect((await lookUp(one, '+14155550150')).status).toBe(404);
  expect((await assign(other, '+14155550150')).status).toBe(200);
});

test("a deleted business's number leads nowhere, and can be given to another", async () => {
  const [gone, next] = await Promise.all([server.openBusiness(), server.openBusiness()]);
  await assign(gone, '+14155550151');
  const scope = await server.scopeOf(gone.business.id);
  await scope.write((writer) => writer.updateBusiness({ deletedAt: Date.now() }));
  expect((await lookUp(next, '+14155550151')).status).toBe(404);
  expect((await assign(next, '+14155550151')).status).toBe(200);
});

test('the commands set a business up and manage its documents', async () => {
  const owner = await server.openBusiness({ name: 'Command Cafe' });
  const folder = mkdtempSync(join(tmpdir(), 'receptionist-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const env = { ...TEST_KEYS, PORT: new URL(server.url).port, DATA_DIR: folder };
  const run = async (...args: string[]) =>
    (await promisify(execFile)(process.execPath, ['bin/ai-receptionist.js', ...args], { env }))
      .stdout;
  const business = ['--business', owner.business.id];

  await run('assign-number', '415 555 0152', ...business);
  await run('verify-mobile', ...business);
  expect(await run('businesses')).toMatch(/draft +\+14155550199 +yes +\+14155550152 +Command Cafe/);

  const file = join(folder, 'menu.md');
  await expect(run('upload-document', file, ...business)).rejects.toThrow(/no such file/);
  writeFileSync(file, '# Menu');
  await run('upload-document', file, '--title', 'Lunch & more', ...business);
  const [line, id] = /^(\S+) .*Lunch & more$/m.exec(await run('documents', ...business))!;
  expect(line).toContain('text/markdown');
  await run('remove-document', id!, ...business);
  expect((await owner.call(listDocuments)).items).toEqual([]);
}, 120_000);
