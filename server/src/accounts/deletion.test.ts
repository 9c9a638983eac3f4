import { existsSync, readFileSync } from 'node:fs';
import {
  addDays,
  askHelp,
  createInvite,
  createTicket,
  createTransferRule,
  DAY_MS,
  deleteBusiness,
  deleteMe,
  getMe,
  getRecording,
  joinBusiness,
  listAllInvoices,
  listCalls,
  listTeam,
  listTickets,
  localDate,
  login,
  register,
  requestPasswordReset,
  sendMobileCode,
  setAddOn,
  updateMe,
} from '@receptionist/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { inviteStaff, PASSWORD } from '../../../testing/apiClient';
import { processedDocument } from '../../../testing/documents';
import { makeBookable } from '../booking/testing/bookable';
import { testServer } from '../testing/testServer';

const server = testServer();
const RECORDING = readFileSync(new URL('../calls/recordings/fixtures/tone.mp3', import.meta.url));

/** A business with `word` in every kind of record, and its own mobile and caller. */
async function filledBusiness(word: string, mobileE164: string, caller: string) {
  const owner = await server.openBusiness({ name: `${word}’s Plumbing`, mobileE164 });
  const staff = await inviteStaff(owner, word);
  const transcript = [{ speaker: 'caller', text: word, offsetSec: 0 }];
  const call = { caller, callerName: word, summary: word, message: word, transcript };
  await staff.call(updateMe, { body: { pushToken: word, pushPlatform: 'ios' } });
  const callId = await owner.report({ externalId: word, ...call });
  await owner.uploadRecording(word, RECORDING);
  await processedDocument(owner, `${word}.txt`, word);
  await staff.call(createTicket, {
    body: { subject: word, body: `About ${word}`, category: 'other' },
  });
  await staff.call(askHelp, { body: { text: word, lang: 'en' } });
  await owner.call(createTransferRule, {
    body: { name: word, triggerType: 'keyword', keywords: [word], destinationE164: mobileE164 },
  });
  const shop = await makeBookable(owner);
  const [start] = await shop.starts(addDays(localDate(Date.now(), 'UTC'), 2));
  expect((await shop.book(word, start, { caller, note: word })).status).toBeLessThan(300);
  await owner.call(setAddOn, { params: { id: 'minutes_100' }, body: { on: true } });
  await owner.call(sendMobileCode);
  await server.anonymous.call(requestPasswordReset, { body: { email: staff.email } });
  const invite = await owner.call(createInvite);
  const traces = [word, mobileE164, caller, owner.email, staff.email, owner.business.id, callId];
  return { owner, staff, callId, invite, traces, feedUrl: shop.feedUrl };
}

/** The tables, search index included, in which any of the texts stands. */
async function tablesHolding(texts: string[]) {
  const { db } = server.platform;
  const found: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql<object>`select * from ${sql.table(name)}`.execute(db);
    const cells = rows.flatMap((row) => Object.values(row));
    const stored = cells
      .map((cell) => (Buffer.isBuffer(cell) ? cell : JSON.stringify(cell)))
      .join();
    if (texts.some((text) => stored.includes(text))) found.push(name);
  }
  return found.sort();
}

const hasMedia = ({ business }) => existsSync(server.platform.services.media.pathOf(business.id));

test('thirty days on, nothing of a deleted business is left, and another is untouched', async () => {
  const gone = await filledBusiness('zebrawood', '+14155550141', '+14155550142');
  const kept = await filledBusiness('quillfeather', '+14155550151', '+14155550152');
  const { owner } = gone;
  // More rows than one step of the job removes.
  for (let call = 0; call < 210; call++)
    await owner.report({ durationSec: 0, summary: 'zebrawood' });
  const keptTables = await tablesHolding(kept.traces);
  expect(await tablesHolding(['zebrawood'])).toEqual(
    expect.arrayContaining(['calls', 'transcripts', expect.stringMatching(/^callWords/)]),
  );
  const deletedAt = Date.now();
  await owner.call(deleteBusiness, { body: { name: " Zebrawood's  plumbing" } });
  await server.jobs.drain();

  expect(await tablesHolding(gone.traces)).toEqual(['businesses', 'invoices', 'jobs']);
  expect([hasMedia(owner), hasMedia(kept.owner)]).toEqual([false, true]);
  expect(await tablesHolding(kept.traces)).toEqual(keptTables);

  await server.travelTo(deletedAt + 27 * DAY_MS);
  await server.jobs.drain();
  const query = { businessId: owner.business.id };
  const [invoice] = (await owner.operator.call(listAllInvoices, { query })).items;
  expect(invoice).toMatchObject({ totalCents: 3000, email: owner.email });

  await server.travelTo(deletedAt + 30 * DAY_MS, kept.staff);
  await server.jobs.drain();
  expect(await tablesHolding(gone.traces)).toEqual([]);
  const numbers = server.platform.db.selectFrom('invoiceNumbers').selectAll();
  expect(await numbers.where('number', '=', invoice.number).execute()).toEqual([
    { number: invoice.number, issuedOn: invoice.issuedOn, totalCents: 3000 },
  ]);
  expect((await kept.staff.call(listCalls, { query: { q: 'quill' } })).items).toHaveLength(1);
  const { url } = await kept.staff.call(getRecording, { params: { id: kept.callId } });
  expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(RECORDING);
}, 120_000);

test('every way in ends at once, and the addresses are free again', async () => {
  const { owner, staff, callId, invite, feedUrl } = await filledBusiness(
    'marlowe',
    '+14155550161',
    '+14155550162',
  );
  const { url } = await owner.call(getRecording, { params: { id: callId } });
  const stream = await fetch(`${server.url}/events`, {
    headers: { authorization: `Bearer ${staff.tokens.accessToken}` },
  });
  await owner.call(deleteBusiness, { body: { name: owner.business.name } });

  expect([stream.status, await stream.text()]).toEqual([200, expect.not.stringContaining('team')]);
  expect([(await fetch(url)).status, (await fetch(feedUrl)).status]).toEqual([404, 404]);
  await expect(owner.report()).rejects.toThrow(/404/);
  expect((await (await server.signUp()).send(joinBusiness, { body: invite })).status).toBe(422);
  for (const { send, email } of [owner, staff]) {
    const body = { email, password: PASSWORD };
    expect((await send(getMe)).status).toBe(401);
    expect((await server.anonymous.send(login, { body })).status).toBe(401);
    expect((await server.anonymous.send(register, { body })).status).toBe(201);
  }
});

test('a wrong name, or a staff member, deletes nothing', async () => {
  const owner = await server.openBusiness();
  const staff = await inviteStaff(owner);
  const wrong = await owner.send(deleteBusiness, { body: { name: 'Test' } });
  expect([wrong.status, Object.keys(wrong.data.error.fields)]).toEqual([422, ['name']]);
  expect((await staff.send(deleteBusiness, { body: owner.business })).status).toBe(403);
  expect((await owner.send(deleteMe)).data.error.code).toBe('admin_stays');
  expect((await owner.call(listTeam)).items).toHaveLength(2);
});

test("staff and newcomers delete their own sign-in, and the business's records stay", async () => {
  const { owner, staff } = await filledBusiness('thistle', '+14155550171', '+14155550172');
  for (const user of [staff, await server.signUp()]) {
    await user.call(deleteMe);
    expect((await user.send(getMe)).status).toBe(401);
    expect(await tablesHolding([user.email])).toEqual([]);
  }
  expect((await owner.call(listTeam)).items).toHaveLength(1);
  expect((await owner.call(listTickets)).items).toHaveLength(1);
});
