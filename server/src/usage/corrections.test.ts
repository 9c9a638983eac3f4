import { expect, test } from 'vitest';
import { activeInApril } from '../billing/testing/billedBusiness';
import { testServer } from '../testing/testServer';

const server = testServer();

async function invoicedInApril() {
  const owner = await activeInApril(server);
  const correct = (minutes: number, day: string) =>
    owner.talk(minutes, { externalId: 'moved', startedAt: `2027-${day}T10:00:00Z` });
  await correct(130, '04-02');
  await owner.travelTo('2027-05-02T12:00:00Z');
  expect((await owner.invoices())[0]).toMatchObject({ totalCents: 5250 });
  return { ...owner, correct };
}

test.each([
  ['another closed period', 130, '03-10'],
  ['a shorter length', 5, '04-02'],
  ['a shorter length in the open period', 5, '05-02'],
])('an invoiced call corrected by way of %s is not billed again', async (_way, minutes, day) => {
  const owner = await invoicedInApril();
  await owner.correct(minutes, day);
  await owner.correct(130, '05-02');
  expect(await owner.usage()).toMatchObject({ usedMinutes: 130 });
  expect(await owner.total()).toBe(3900);
});

test('a call that moves on from period to period is billed only for what it gains', async () => {
  const owner = await invoicedInApril();
  await owner.correct(240, '05-02');
  expect(await owner.total()).toBe(3900 + 10 * 45);
  await owner.travelTo('2027-06-02T12:00:00Z');
  await owner.correct(341, '06-02');
  expect(await owner.total()).toBe(3900 + 45);
});
