import { randomUUID } from 'node:crypto';
import { createTicket, getTicket } from '@receptionist/contract';
import { expect, test } from 'vitest';
import { openBusiness } from '../../../testing/apiClient';
import { runCommand } from '../testing/runCommand';
import { testServer } from '../testing/testServer';

const server = testServer();
const tickets = (...args: string[]) => runCommand(server, 'tickets', ...args);

test('support lists a ticket, answers it, resolves it and reads its timeline', async () => {
  const owner = await openBusiness(server.url);
  const { id } = await owner.call(createTicket, {
    body: { subject: 'Greeting', body: 'Change it.\r\nToday,\u001b[2J please.', category: 'agent' },
  });
  expect((await tickets('list')).stdout).toMatch(new RegExp(`^${id} .*open .*Greeting`, 'm'));
  expect((await tickets('reply', id, 'To what?')).stdout).toContain('awaiting_customer');
  expect((await tickets('resolve', id, 'Changed.')).stdout).toContain('resolved');
  expect((await owner.call(getTicket, { params: { id } })).status).toBe('resolved');
  expect((await tickets('list')).stdout).toBe('No tickets are unresolved.\n');
  expect((await tickets('list', '--status', 'resolved')).stdout).toContain(id);

  const { stdout } = await tickets('show', id);
  expect(stdout).toMatch(/Test Owner wrote:\n {2}Change it\.\n[^]*To what\?[^]*Changed\./);
  expect(stdout).not.toContain('\u001b');
});

test('an unknown ticket or an empty reply is refused in a line', async () => {
  const owner = await openBusiness(server.url);
  const { id } = await owner.call(createTicket, {
    body: { subject: 'Hours', body: 'We open later now.', category: 'agent' },
  });
  const refusal = { code: 1, stderr: expect.stringMatching(/^.+\n( {2}.+\n)*$/) };
  expect(await tickets('show', randomUUID())).toMatchObject(refusal);
  expect(await tickets('reply', id, '  ')).toMatchObject(refusal);
  expect((await owner.call(getTicket, { params: { id } })).events).toHaveLength(1);
});
