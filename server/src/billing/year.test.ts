import {
  DAY_MS,
  defaultCatalogue,
  type Estimate,
  HOUR_MS,
  isoInstant,
  listUsagePeriods,
  restartSubscription,
  setCancellation,
  sumOf,
  updateBusiness,
} from '@receptionist/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServer } from '../testing/testServer';
import { type BilledBusiness, onboardedAt } from './testing/billedBusiness';
import { wholeLedger } from './testing/wholeLedger';

const server = testServer();

const { plans, addOns } = defaultCatalogue;
const ZONES = [
  'UTC',
  'America/New_York',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'America/Santiago',
];

const kind = <Kind extends string>(name: Kind) => fc.constant(name);
const between = (min: number, max: number) => fc.integer({ min, max });
const idOf = (items: { id: string }[]) => fc.constantFrom(...items.map(({ id }) => id));

const step = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      kind: kind('call'),
      minutes: between(0, 300),
      hoursAhead: fc.oneof(fc.constant(0), between(-30, 30), between(-1500, 900)),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ kind: kind('correct'), which: fc.nat(), more: between(1, 50) }),
  },
  { weight: 5, arbitrary: fc.record({ kind: kind('switch'), id: idOf(addOns), on: fc.boolean() }) },
  { weight: 2, arbitrary: fc.record({ kind: kind('plan'), plan: idOf(plans) }) },
  { weight: 2, arbitrary: fc.record({ kind: kind('zone'), timeZone: fc.constantFrom(...ZONES) }) },
  { weight: 4, arbitrary: fc.record({ kind: kind('wait'), hours: between(1, 200) }) },
  { weight: 2, arbitrary: fc.record({ kind: kind('nearRenewal'), hours: between(-14, 14) }) },
  { weight: 1, arbitrary: fc.record({ kind: kind('wait'), hours: between(700, 1700) }) },
  {
    weight: 1,
    arbitrary: fc.record({ kind: kind('limit'), cents: fc.option(between(0, 9000), { freq: 2 }) }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constantFrom('goLive', 'pay', 'pay', 'cancel', 'restart', 'restart'),
    }),
  },
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** Plays steps through the API, and notes what an observer who knows the rules would expect. */
class Year {
  calls: { id?: string; startedAt: number; reports: { minutes: number; closed: string[] }[] }[] =
    [];
  lastSeen = new Map<string, Estimate & { usedMinutes: number }>();
  mostIncluded = new Map<string, number>();
  canceledPeriods = new Set<string>();
  restarts = new Map<string, number>();
  movedByZone = new Set<string>();
  liveAt = Infinity;

  constructor(readonly owner: BilledBusiness) {}

  async periods() {
    return (await this.owner.call(listUsagePeriods, { query: { limit: 100 } })).items;
  }

  async observe() {
    const [{ periodId, usedMinutes, includedMinutes }, { lines, totalCents }, { notices }] =
      await Promise.all([this.owner.usage(), this.owner.estimate(), this.owner.subscription()]);
    this.lastSeen.set(periodId, { lines, totalCents, usedMinutes });
    this.mostIncluded.set(
      periodId,
      Math.max(includedMinutes, this.mostIncluded.get(periodId) ?? 0),
    );
    const canceled = notices.find((notice) => notice.kind === 'canceled');
    if (!canceled) return;
    for (const period of await this.periods()) {
      if (period.periodStart >= canceled.date) this.canceledPeriods.add(period.periodId);
    }
  }

  async report(index: number, minutes: number) {
    const call = this.calls[index]!;
    call.id = await this.owner.talk(minutes, {
      externalId: `call-${index}`,
      startedAt: isoInstant(call.startedAt),
    });
    call.reports.push({
      minutes,
      closed: (await this.periods()).slice(1).map(({ periodId }) => periodId),
    });
  }

  async changeZone(timeZone: string) {
    const { periodId, usedMinutes } = await this.owner.usage();
    await this.owner.call(updateBusiness, { body: { timeZone } });
    const [open, previous] = await this.periods();
    // The new midnight had passed, so the period closed without the calls that came after it.
    if (open!.periodId !== periodId && previous!.usedMinutes !== usedMinutes)
      this.movedByZone.add(periodId);
  }

  async restart() {
    const wasCanceled = (await this.owner.subscription()).status === 'canceled';
    const reply = await this.owner.send(restartSubscription);
    if (wasCanceled && reply.status === 200)
      this.restarts.set((await this.owner.usage()).periodId, Date.now());
    return reply;
  }

  async act(next: Step): Promise<{ status: number } | void> {
    const { owner, calls } = this;
    switch (next.kind) {
      case 'call':
        calls.push({ startedAt: Date.now() + next.hoursAhead * HOUR_MS, reports: [] });
        return this.report(calls.length - 1, next.minutes);
      case 'correct': {
        const index = next.which % calls.length;
        return calls[index] && this.report(index, calls[index].reports.at(-1)!.minutes + next.more);
      }
      case 'switch':
        return owner.switchAddOn(next.id, next.on);
      case 'plan':
        return owner.choosePlan(next.plan);
      case 'limit':
        return owner.limit(next.cents);
      case 'zone':
        return this.changeZone(next.timeZone);
      case 'wait':
        return owner.travelTo(Date.now() + next.hours * HOUR_MS);
      case 'nearRenewal':
        return owner.travelTo(
          Math.max(Date.now(), Date.parse((await owner.usage()).periodEnd) + next.hours * HOUR_MS),
        );
      case 'goLive':
        this.liveAt = Math.min(this.liveAt, Date.now());
        return owner.goLive();
      case 'pay':
        return owner.payAll();
      case 'cancel':
        return owner.send(setCancellation, { body: { on: true } });
      case 'restart':
        return this.restart();
    }
  }

  async play(next: Step) {
    const reply = await this.act(next);
    if (reply) expect([200, 409, 422]).toContain(reply.status);
    await this.observe();
  }

  /** What was known of the call while its period was open, unless a rule makes it free. */
  chargedMinutes(id: string, periodId: string) {
    const { startedAt, reports } = this.calls.find((call) => call.id === id)!;
    const chargesFrom = Math.max(this.liveAt, this.restarts.get(periodId) ?? 0);
    if (startedAt < chargesFrom || this.canceledPeriods.has(periodId)) return 0;
    return reports.findLast(({ closed }) => !closed.includes(periodId))?.minutes ?? 0;
  }
}

async function checkBooks(year: Year) {
  const periods = await wholeLedger(year.owner);
  const invoices = await year.owner.invoices();
  const listed = periods.flatMap(({ calls }) =>
    calls.map(({ id, billedMinutes }) => [id, billedMinutes]),
  );
  expect(listed.sort()).toEqual(
    year.calls.map(({ id, reports }) => [id, reports.at(-1)!.minutes]).sort(),
  );

  for (const { periodId, calls, includedMinutes } of periods.slice(1)) {
    const charged = calls.map(({ id }) => year.chargedMinutes(id, periodId));
    expect(calls.map((call) => call.billedMinutes - call.notBilledMinutes)).toEqual(charged);
    const [invoice, ...more] = invoices.filter((each) => each.periodId === periodId);
    expect(more).toEqual([]);
    const seen = year.lastSeen.get(periodId);
    if (seen && !year.movedByZone.has(periodId)) {
      expect(invoice?.totalCents ?? 0).toBe(seen.totalCents);
      if (invoice) expect(invoice.lines).toEqual(seen.lines);
    }
    if (year.canceledPeriods.has(periodId)) expect(invoice).toBeUndefined();
    else if (seen && !invoice) expect(year.mostIncluded.get(periodId)).toBe(plans[0]!.minutes);
    if (!invoice) continue;

    const { lines, totalCents } = invoice;
    expect(sumOf(lines, ({ cents }) => cents)).toBe(totalCents);
    const over = Math.max(0, sumOf(charged, Number) - includedMinutes);
    expect(lines.find((line) => line.kind === 'overage')?.quantity ?? 0).toBe(over);
    const paidInFull = [...plans, ...addOns].filter(({ id, monthlyCents }) =>
      lines.some(
        (line) => line.kind !== 'overage' && line.id === id && line.cents === monthlyCents,
      ),
    );
    expect(sumOf(paidInFull, ({ minutes }) => minutes)).toBe(includedMinutes);
    expect(year.mostIncluded.get(periodId) ?? 0).toBeLessThanOrEqual(includedMinutes);
    expect(lines.find((line) => line.kind === 'trial')?.id ?? 'starter').toBe('starter');
  }
}

test(
  'a year of random calls, switches, plans, zones and downtime is billed by the rules',
  { timeout: 600_000 },
  async () => {
    const years = fc.tuple(
      between(0, 365),
      fc.constantFrom(...ZONES),
      fc.array(step, { minLength: 70, maxLength: 90 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.noBias(years), async ([day, timeZone, steps]) => {
        const start = Date.parse('2027-01-01T07:00:00Z') + day * DAY_MS;
        const year = new Year(await onboardedAt(server, isoInstant(start), { timeZone }));
        await year.observe();
        for (const next of steps) await year.play(next);
        // To the year's end at least, and past every call that was dated ahead.
        await year.play({
          kind: 'wait',
          hours: Math.max(1700, (start + 365 * DAY_MS - Date.now()) / HOUR_MS),
        });
        await checkBooks(year);
      }),
      { seed: 20270401, numRuns: 8, endOnFailure: true },
    );
  },
);
