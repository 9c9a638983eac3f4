import { z } from 'zod';
import { callSchema } from '../calls/call';
import { endpoint } from '../common/endpoint';
import { dateSchema, idParams, pageOf, pageQuery } from '../common/fields';

const periodSchema = z.object({
  periodId: z.string(),
  usedMinutes: z.number(),
  includedMinutes: z.number(),
  periodStart: z.string(),
  /** The renewal date: the first day outside the period. */
  periodEnd: z.string(),
});
export type UsagePeriod = z.infer<typeof periodSchema>;

const forecastSchema = z.object({
  minutes: z.number(),
  /** Null when the allowance lasts the period or is already spent. */
  runsOutOn: z.string().nullable(),
});
export type Forecast = z.infer<typeof forecastSchema>;

const usageSchema = periodSchema.extend({
  /** Null before the period's fourth day. */
  forecast: forecastSchema.nullable(),
});
export type Usage = z.infer<typeof usageSchema>;

export type GaugeLevel = 'green' | 'amber' | 'red';

export function gaugeLevel(usedMinutes: number, includedMinutes: number): GaugeLevel {
  if (usedMinutes >= includedMinutes) return 'red';
  return usedMinutes * 4 >= includedMinutes * 3 ? 'amber' : 'green';
}

const staleOn = ['usage', 'billing', 'business'] as const;

export const getUsage = endpoint({
  method: 'GET',
  path: '/usage/current',
  access: 'member',
  summary: 'The gauge: minutes used in the open period, and the forecast',
  reply: usageSchema,
  staleOn,
});

export const listUsagePeriods = endpoint({
  method: 'GET',
  path: '/usage/periods',
  access: 'member',
  summary: 'This period and earlier ones, newest first',
  query: pageQuery,
  reply: pageOf(periodSchema.extend({ id: z.string() })),
  staleOn,
});

/** Minutes that count in usage but are free: reported late, from before going live, or while cancelled. */
const notBilledMinutes = z.number();

const ledgerDaySchema = z.object({
  date: z.string(),
  calls: z.number(),
  minutes: z.number(),
  notBilledMinutes,
});
export type LedgerDay = z.infer<typeof ledgerDaySchema>;

export const getLedger = endpoint({
  method: 'GET',
  path: '/usage/periods/:id',
  access: 'member',
  summary: "A period's minutes by day, newest first. The days add up to `usedMinutes`",
  params: idParams,
  reply: periodSchema.extend({ notBilledMinutes, days: z.array(ledgerDaySchema) }),
  staleOn,
});

const ledgerCallSchema = callSchema
  .pick({
    id: true,
    callerE164: true,
    callerName: true,
    startedAt: true,
    durationSec: true,
    billedMinutes: true,
  })
  .extend({ notBilledMinutes });
export type LedgerCall = z.infer<typeof ledgerCallSchema>;

export const listLedgerCalls = endpoint({
  method: 'GET',
  path: '/usage/periods/:id/calls',
  access: 'member',
  summary: "The calls behind a period's minutes, or behind one of its days",
  params: idParams,
  query: pageQuery.extend({ date: dateSchema.optional() }),
  reply: pageOf(ledgerCallSchema),
  staleOn,
});
