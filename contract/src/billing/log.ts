import { z } from 'zod';
import { endpoint } from '../common/endpoint';
import { pageOf, pageQuery } from '../common/fields';
import type { BillingState } from './state';

const loggedChangeSchema = z.object({
  /** `_kept` undoes a change that was waiting for renewal. */
  action: z.enum([
    'add_on_on',
    'add_on_off',
    'add_on_kept',
    'plan_now',
    'plan_at_renewal',
    'plan_kept',
    'limit_set',
    'limit_lifted',
    'cancel',
    'resume',
    'restart',
    'details',
    'credit',
    'paid',
  ]),
  /** The plan's or add-on's id and name. For `credit` the name is its note; for `paid`, the invoice's number. */
  itemId: z.string().optional(),
  itemName: z.string().optional(),
  /** An add-on's cost in that period, a plan's monthly price, the limit, the credit or the payment. */
  cents: z.number().optional(),
  /** Set when it waits for renewal. */
  appliesOn: z.string().optional(),
});
export type LoggedChange = z.infer<typeof loggedChangeSchema>;

const logEntrySchema = loggedChangeSchema.extend({
  id: z.string(),
  createdAt: z.string(),
  /** The member's name; null for the back office. */
  byName: z.string().nullable(),
});
export type BillingLogEntry = z.infer<typeof logEntrySchema>;

export const listBillingLog = endpoint({
  method: 'GET',
  path: '/subscription/changes',
  access: 'admin',
  summary: 'Who changed what and when, newest first',
  query: pageQuery,
  reply: pageOf(logEntrySchema),
  staleOn: ['billing'],
});

function about(
  { id, name }: { id: string; name: string },
  cents?: number,
): Omit<LoggedChange, 'action'> {
  return { itemId: id, itemName: name, cents };
}

/** What a member's change did. Empty when it did nothing. */
export function changesBetween(before: BillingState, after: BillingState): LoggedChange[] {
  const { plan, nextPlan, overageLimitCents: limit } = after;
  const appliesOn = after.period.periodEnd;
  if (before.canceledOn && !after.canceledOn) {
    return [{ action: 'restart', ...about(plan, plan.monthlyCents) }];
  }
  const changes: LoggedChange[] = [];
  if (plan.id !== before.plan.id) {
    changes.push({ action: 'plan_now', ...about(plan, plan.monthlyCents) });
  } else if (nextPlan?.id !== before.nextPlan?.id) {
    changes.push(
      nextPlan
        ? { action: 'plan_at_renewal', ...about(nextPlan, nextPlan.monthlyCents), appliesOn }
        : { action: 'plan_kept', ...about(plan) },
    );
  }
  for (const addOn of after.addOns) {
    const held = before.addOns.find(({ id }) => id === addOn.id);
    if (!held) changes.push({ action: 'add_on_on', ...about(addOn, addOn.cents) });
    else if (addOn.ending && !held.ending)
      changes.push({ action: 'add_on_off', ...about(addOn), appliesOn });
    else if (held.ending && !addOn.ending) changes.push({ action: 'add_on_kept', ...about(addOn) });
  }
  if (limit !== before.overageLimitCents) {
    changes.push(
      limit === null ? { action: 'limit_lifted' } : { action: 'limit_set', cents: limit },
    );
  }
  if (after.cancelsAtRenewal !== before.cancelsAtRenewal) {
    changes.push(after.cancelsAtRenewal ? { action: 'cancel', appliesOn } : { action: 'resume' });
  }
  return changes;
}
