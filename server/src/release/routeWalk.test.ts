import { expect, test } from 'vitest';
import { processedDocument } from '../../../testing/documents';
import { reportRecordedCall } from '../../../testing/recordedCall';
import { activeInApril } from '../billing/testing/billedBusiness';
import { makeBookable } from '../booking/testing/bookable';
import { testServer } from '../testing/testServer';
import { EXPECTATIONS } from './testing/routeExpectations';

const server = testServer();
const MARK = 'Confidential';

/** A business with one of every record, each holding the mark. */
async function fullBusiness() {
  const owner = await makeBookable(
    await activeInApril(server, '2027-05-02T12:00:00Z', { name: MARK }),
  );
  const post = async (path, body) => (await owner.http.post(path, body)).data.id;
  const first = async (path) => (await owner.http.get(path)).data.items[0].id;
  const transcript = [{ speaker: 'caller', text: MARK, offsetSec: 0 }];
  const records = {
    call: await reportRecordedCall(owner, {
      summary: MARK,
      message: MARK,
      transcript,
      durationSec: 2,
    }),
    message: await first('/messages'),
    period: await first('/usage/periods'),
    invoice: await first('/invoices'),
    member: (await server.addStaff(owner.business.id, MARK)).member.id,
    ticket: await post('/tickets', { subject: MARK, body: MARK, category: 'other' }),
    rule: await post('/transfer-rules', {
      name: MARK,
      triggerType: 'urgent',
      destinationE164: '+14155550177',
    }),
    document: (await processedDocument(owner, `${MARK}.txt`, MARK)).id,
    booking: (await owner.book('one', '2027-05-05T09:00:00Z', { note: MARK })).data.id,
  };
  await post('/help', { text: MARK, lang: 'en' });
  expect(Object.values(records)).not.toContain(undefined);
  const addOn = (await owner.http.get('/subscription/offers')).data.addOns[0].id;
  return { businessId: owner.business.id, records, addOn };
}

async function rowsOf(businessId: string) {
  await server.jobs.drain();
  const db: any = server.platform.db;
  const rows = [
    await db.selectFrom('businesses').selectAll().where('id', '=', businessId).execute(),
  ];
  for (const { name, columns } of await db.introspection.getTables()) {
    if (!columns.some((column) => column.name === 'businessId')) continue;
    rows.push(await db.selectFrom(name).selectAll().where('businessId', '=', businessId).execute());
  }
  return rows
    .flat()
    .map((row) => JSON.stringify(row))
    .sort();
}

test(
  "every route answers nobody, staff and another business's admin as stated",
  { timeout: 300_000 },
  async () => {
    const { data: document } = await server.anonymous.http.get('/openapi.json');
    const routes = Object.entries(document.paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    expect
      .soft(routes.toSorted(), 'routes and expectations must match')
      .toEqual(Object.keys(EXPECTATIONS).sort());

    const { businessId, records, addOn } = await fullBusiness();
    const privateTexts = new RegExp([MARK, businessId, ...Object.values(records)].join('|'));

    for (const [route, { statuses, record, body = {}, query }] of Object.entries(EXPECTATIONS)) {
      const values = { businessId, id: { ...records, addOn }[record], provider: 'google' };
      const fill = (text) =>
        text.replace(/\{(\w+)\}/g, (_match, name) => values[name] ?? 'unknown');
      const [method, path] = route.split(' ');
      async function ask(user?) {
        const hasBody = method !== 'GET';
        const reply = await fetch(
          `${server.url}${fill(path)}?${new URLSearchParams({ ...query })}`,
          {
            method,
            headers: {
              ...(user && { authorization: `Bearer ${user.tokens.accessToken}` }),
              ...(hasBody && { 'content-type': 'application/json' }),
            },
            body: hasBody ? fill(JSON.stringify(body)) : undefined,
            redirect: 'manual',
          },
        );
        const isEndless = reply.headers.get('content-type')?.includes('event-stream');
        return {
          status: reply.status,
          text: isEndless ? String(await reply.body.cancel()) : await reply.text(),
        };
      }

      // Both are new for each route, since some routes delete the one who calls.
      const [staff, outsider] = await Promise.all([
        server.addStaff(businessId),
        server.openBusiness(),
      ]);
      const before = await rowsOf(businessId);
      const [asNobody, asOutsider] = [await ask(), await ask(outsider)];
      expect.soft(asNobody.text + asOutsider.text, route).not.toMatch(privateTexts);
      expect.soft(await rowsOf(businessId), route).toEqual(before);
      const asStaff = await ask(staff);
      expect.soft([asNobody.status, asStaff.status, asOutsider.status], route).toEqual(statuses);
    }
  },
);
