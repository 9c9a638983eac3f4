import { z } from 'zod';
import { endpoint } from '../common/endpoint';
import { outcomeSchema } from './call';

const totalsSchema = z.object({
  totalCalls: z.number(),
  minutes: z.number(),
  outcomes: z.record(outcomeSchema, z.number()),
});
export type CallTotals = z.infer<typeof totalsSchema>;

const dashboardSchema = totalsSchema.extend({
  /** Oldest first, ending today, with empty days included. */
  days: z.array(z.object({ date: z.string(), calls: z.number(), minutes: z.number() })),
  /** The same number of days just before. */
  previous: totalsSchema,
  /** Whether the business has ever had a call. */
  hasCalls: z.boolean(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const getDashboard = endpoint({
  method: 'GET',
  path: '/dashboard',
  access: 'member',
  summary: 'Totals, outcomes and the daily trend for the last 7 or 30 days',
  query: z.object({
    days: z.coerce
      .number<number | string>()
      .pipe(z.literal([7, 30]))
      .default(7),
  }),
  reply: dashboardSchema,
  staleOn: ['call', 'business'],
});
