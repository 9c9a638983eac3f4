import {
  answerTicket,
  createTicket,
  deleteTicket,
  getTicket,
  listSupportQueue,
  listTickets,
  replyToTicket,
  setAddOn,
  type TicketWithEvents,
} from '@receptionist/contract';
import { expect, test, vi } from 'vitest';
import { listen } from '../../../testing/eventStream';
import { testServer } from '../testing/testServer';

const server = testServer();
const request = {
  subject: 'Greeting',
  body: 'Please change the greeting.',
  category: 'agent',
} as const;

async function withTicket(details?: object) {
  const owner = await server.openBusiness(details);
  const ticket = await owner.call(createTicket, { body: request });
  const params = { id: ticket.id };
  return {
    owner,
    ticket,
    params,
    reply: (body: string) => owner.call(replyToTicket, { params, body: { body } }),
    answer: (body: object) => owner.operator.call(answerTicket, { params, body }),
  };
}

const timeline = ({ events }: TicketWithEvents) =>
  events.map(({ authorType, kind, body, newStatus }) => [authorType, kind, body ?? newStatus]);

test('each reply and each change of status is an event, oldest first', async () => {
  const { owner, ticket, params, reply, answer } = await withTicket();
  expect(ticket).toMatchObject({ status: 'open', createdBy: owner.member.id });
  expect((await reply('Also the hours.')).status).toBe('open');
  expect((await answer({ body: 'To what?' })).status).toBe('awaiting_customer');
  expect((await reply('Good morning.')).status).toBe('open');
  expect((await answer({ body: 'Done.', resolve: true })).status).toBe('resolved');
  expect((await answer({ resolve: true })).status).toBe('resolved');
  expect((await reply('Not yet.')).status).toBe('open');
  expect(timeline(await owner.call(getTicket, { params }))).toEqual([
    ['member', 'created', request.body],
    ['member', 'reply', 'Also the hours.'],
    ['support', 'reply', 'To what?'],
    ['support', 'status_change', 'awaiting_customer'],
    ['member', 'reply', 'Good morning.'],
    ['member', 'status_change', 'open'],
    ['support', 'reply', 'Done.'],
    ['support', 'status_change', 'resolved'],
    ['member', 'reply', 'Not yet.'],
    ['member', 'status_change', 'open'],
  ]);
});

test.each([
  [{ subject: ' ab ' }, 'subject'],
  [{ subject: 'a'.repeat(121) }, 'subject'],
  [{ body: 'too short' }, 'body'],
  [{ body: 'a'.repeat(5001) }, 'body'],
  [{ category: 'sales' }, 'category'],
])('bad input %# is refused, naming the field', async (change, field) => {
  const owner = await server.openBusiness();
  const { status, data } = await owner.send(createTicket, { body: { ...request, ...change } });
  expect([status, Object.keys(data.error.fields)]).toEqual([422, [field]]);
});

test('support must write or resolve', async () => {
  const { owner, params } = await withTicket();
  for (const body of [{}, { resolve: false }, { body: '  ' }]) {
    expect((await owner.operator.send(answerTicket, { params, body })).status).toBe(422);
  }
});

test('a repeated request adds nothing, even after the status has moved on', async () => {
  const owner = await server.openBusiness();
  const key = { 'idempotency-key': 'one' };
  const create = () => owner.send(createTicket, { body: request }, key);
  const [{ data }] = await Promise.all([create(), create(), create()]);
  const params = { id: data.id };
  const reply = () => owner.send(replyToTicket, { params, body: { body: 'Hello?' } }, key);
  await Promise.all([reply(), reply()]);
  await owner.operator.call(answerTicket, { params, body: { resolve: true } });
  await Promise.all([create(), reply()]);
  expect((await owner.call(listTickets)).items).toMatchObject([{ status: 'resolved' }]);
  expect((await owner.call(getTicket, { params })).events).toHaveLength(3);
});

test('the list pages with the last updated first', async () => {
  const { owner, ticket, answer } = await withTicket();
  vi.setSystemTime(Date.now() + 1000);
  const newer = await owner.call(createTicket, { body: request });
  vi.setSystemTime(Date.now() + 1000);
  await answer({ body: 'On it.' });
  const first = await owner.call(listTickets, { query: { limit: 1 } });
  const second = await owner.call(listTickets, { query: { cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([ticket.id, newer.id]);
});

test('only its author deletes a ticket, and only while it is open', async () => {
  const { owner, params, reply, answer } = await withTicket();
  const staff = await server.addStaff(owner.business.id);
  expect((await staff.send(deleteTicket, { params })).status).toBe(403);
  await answer({ body: 'To what?' });
  expect((await owner.send(deleteTicket, { params })).status).toBe(409);
  await reply('Never mind.');
  expect((await owner.send(deleteTicket, { params })).status).toBe(204);
  expect((await owner.send(getTicket, { params })).status).toBe(404);
  const events = server.platform.db.selectFrom('ticketEvents').where('ticketId', '=', params.id);
  expect(await events.selectAll().execute()).toEqual([]);
});

test("another business's ticket is not found", async () => {
  const { params } = await withTicket();
  const other = await server.openBusiness();
  expect((await other.call(listTickets)).items).toEqual([]);
  expect((await other.send(getTicket, { params })).status).toBe(404);
  expect((await other.send(deleteTicket, { params })).status).toBe(404);
  expect((await other.send(replyToTicket, { params, body: { body: 'Hi' } })).status).toBe(404);
});

test("support's steps notify once each, and a member's own reply does not", async () => {
  const { owner, ticket, reply, answer } = await withTicket({ language: 'de' });
  const stream = await listen(owner);
  await answer({ body: 'Erledigt.', resolve: true });
  await answer({ resolve: true });
  await reply('Noch nicht.');
  await answer({ body: 'Und jetzt?' });
  await expect
    .poll(stream.notifications, { timeout: 20_000 })
    .toMatchObject([
      { type: 'ticket', id: ticket.id, notification: { title: 'Gelöst: Greeting' } },
      { notification: { title: 'Antwort vom Support: Greeting', body: 'Und jetzt?' } },
    ]);
});

test("support's queue has priority support first, then the longest waiting", async () => {
  const opened = [];
  for (let count = 0; count < 4; count++) {
    vi.setSystemTime(Date.now() + 1000);
    opened.push(await withTicket());
  }
  const [first, resolved, third, favoured] = opened.map(({ ticket }) => ticket.id);
  await opened[1]!.answer({ resolve: true });
  const { call, operator } = opened[3]!.owner;
  await operator.call(listSupportQueue);
  await call(setAddOn, { params: { id: 'priority_support' }, body: { on: true } });
  const head = await operator.call(listSupportQueue, { query: { limit: 1 } });
  expect(head.items).toMatchObject([{ id: favoured, priority: true }]);
  const rest = await operator.call(listSupportQueue, { query: { cursor: head.nextCursor! } });
  const ours = rest.items
    .map(({ id }) => id)
    .filter((id) => [first, resolved, third, favoured].includes(id));
  expect(ours).toEqual([first, third]);
});
