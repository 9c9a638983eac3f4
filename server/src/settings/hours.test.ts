import { getHours, saveHours } from '@receptionist/contract';
import { expect, test } from 'vitest';
import { testServer } from '../testing/testServer';

const server = testServer();
const on = (weekday: number, openMin: number, closeMin: number) => ({ weekday, openMin, closeMin });

test('hours are replaced whole, read back in order, and kept apart from other businesses', async () => {
  const [owner, other] = await Promise.all([server.openBusiness(), server.openBusiness()]);
  await owner.call(saveHours, { body: { intervals: [on(3, 0, 60)] } });
  const intervals = [on(1, 720, 1440), on(1, 540, 720), on(0, 0, 1440)];
  await owner.call(saveHours, { body: { intervals } });
  expect(await owner.call(getHours)).toEqual({ intervals: intervals.reverse(), isSet: true });
  expect(await other.call(getHours)).toEqual({ intervals: [], isSet: false });
});

test('a week with every day closed counts as set', async () => {
  const owner = await server.openBusiness();
  const saved = await owner.call(saveHours, { body: { intervals: [] } });
  expect(saved).toEqual({ intervals: [], isSet: true });
});

test.each([
  ['Monday 17:00 to 09:00', [on(1, 1020, 540)], /^Monday: .*Split a night across two days/],
  ['an interval of no length', [on(1, 540, 540)], /^Monday: Closing must come after opening/],
  ['an overlap', [on(5, 540, 721), on(5, 720, 900)], /^Friday: .*overlap/],
  ['a third interval', [on(0, 0, 1), on(0, 2, 3), on(0, 4, 5)], /^Sunday: .*at most two/],
])('%s is refused on the day at fault, and nothing is lost', async (_name, day, message) => {
  const owner = await server.openBusiness();
  const tuesday = on(2, 540, 1020);
  await owner.call(saveHours, { body: { intervals: [tuesday] } });
  const { status, data } = await owner.send(saveHours, { body: { intervals: [tuesday, ...day] } });
  expect(status).toBe(422);
  expect(data.error.fields).toEqual({ 'intervals.1': expect.stringMatching(message) });
  expect((await owner.call(getHours)).intervals).toEqual([tuesday]);
});

test.each([[on(7, 0, 60)], [on(1, -1, 60)], [on(1, 0, 1441)], [on(1, 0.5, 60)], [null]])(
  'the interval %j is a 422',
  async (interval) => {
    const owner = await server.openBusiness();
    expect((await owner.send(saveHours, { body: { intervals: [interval] } })).status).toBe(422);
  },
);

test('staff read the hours and cannot save them', async () => {
  const owner = await server.openBusiness();
  const staff = await server.addStaff(owner.business.id);
  expect((await staff.send(getHours)).status).toBe(200);
  expect((await staff.send(saveHours, { body: { intervals: [] } })).status).toBe(403);
});
