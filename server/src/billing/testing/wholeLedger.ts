import { getLedger, listLedgerCalls, listUsagePeriods, sumOf } from '@receptionist/contract';
import { expect } from 'vitest';
import type { BilledBusiness } from './billedBusiness';

/** Every period with its days and calls, newest first, checked to add up at each level. */
export async function wholeLedger(owner: BilledBusiness) {
  const { items } = await owner.call(listUsagePeriods, { query: { limit: 100 } });
  return Promise.all(
    items.map(async (period) => {
      const params = { id: period.periodId };
      const ledger = await owner.call(getLedger, { params });
      expect(sumOf(ledger.days, ({ minutes }) => minutes)).toBe(period.usedMinutes);
      const calls = [];
      for (const day of ledger.days) {
        const page = await owner.call(listLedgerCalls, {
          params,
          query: { date: day.date, limit: 100 },
        });
        expect(day).toMatchObject({
          calls: page.items.length,
          minutes: sumOf(page.items, ({ billedMinutes }) => billedMinutes),
          notBilledMinutes: sumOf(page.items, ({ notBilledMinutes }) => notBilledMinutes),
        });
        calls.push(...page.items);
      }
      return { ...ledger, calls };
    }),
  );
}
