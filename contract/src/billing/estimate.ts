import { z } from 'zod';
import { type BillingState, includedMinutes, sumOf } from './state';

/**
 * `trial` takes the plan's price off again, and it and `credit` are negative.
 * `id` is the plan's (also on `trial` and `overage`), the add-on's or the credit's.
 */
export const invoiceLineSchema = z.object({
  kind: z.enum(['plan', 'trial', 'add_on', 'overage', 'credit']),
  id: z.string(),
  /** The catalogue's name for `id`, or a credit's note. */
  name: z.string(),
  /** Minutes on the overage line, otherwise 1. */
  quantity: z.number(),
  unitCents: z.number(),
  cents: z.number(),
  /** Set on an add-on that is charged for only these days. */
  days: z.number().optional(),
  /** Set on an overage line that the limit has cut. */
  capped: z.boolean().optional(),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

export const estimateSchema = z.object({
  lines: z.array(invoiceLineSchema),
  totalCents: z.number(),
});
export type Estimate = z.infer<typeof estimateSchema>;

function lineFor(
  kind: InvoiceLine['kind'],
  { id, name }: { id: string; name: string },
  cents: number,
): InvoiceLine {
  return { kind, id, name, quantity: 1, unitCents: cents, cents };
}

/** Negative while some of the allowance is left. */
function minutesOver(state: BillingState): number {
  return state.period.usedMinutes - state.period.notBilledMinutes - includedMinutes(state);
}

export function overageCents(state: BillingState): number {
  const cents = Math.max(0, minutesOver(state)) * state.plan.extraMinuteCents;
  return Math.min(cents, state.overageLimitCents ?? cents);
}

export function isAtOverageLimit(state: BillingState): boolean {
  const limit = state.overageLimitCents;
  return limit !== null && minutesOver(state) >= 0 && overageCents(state) >= limit;
}

function chargeLines(state: BillingState): InvoiceLine[] {
  if (state.canceledOn) return [];
  const { plan } = state;
  const lines = [lineFor('plan', plan, plan.monthlyCents)];
  if (state.trial && plan.monthlyCents > 0) lines.push(lineFor('trial', plan, -plan.monthlyCents));
  for (const { days, ...addOn } of state.addOns) {
    lines.push({ ...lineFor('add_on', addOn, addOn.cents), ...(days !== null && { days }) });
  }
  const quantity = minutesOver(state);
  if (quantity > 0) {
    const cents = overageCents(state);
    const unitCents = plan.extraMinuteCents;
    const capped = cents < quantity * unitCents;
    lines.push({
      ...lineFor('overage', plan, cents),
      quantity,
      unitCents,
      ...(capped && { capped }),
    });
  }
  return lines;
}

/** The period's cost before credits. */
export function chargedCents(state: BillingState): number {
  return sumOf(chargeLines(state), ({ cents }) => cents);
}

/** The invoice if the period ended now. A credit takes it no lower than zero, and the rest waits. */
export function estimateOf(state: BillingState): Estimate {
  const lines = chargeLines(state);
  let totalCents = chargedCents(state);
  for (const { id, note, cents } of state.credits) {
    const spent = Math.min(cents, totalCents);
    if (spent > 0) lines.push(lineFor('credit', { id, name: note }, -spent));
    totalCents -= spent;
  }
  return { lines, totalCents };
}
