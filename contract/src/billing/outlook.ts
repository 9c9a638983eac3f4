import { z } from 'zod';
import { daysBetween, localDate } from '../common/time';
import type { Forecast } from '../usage/usage';
import { type AddOn, isMinutePack, type Plan } from './catalogue';
import { bundleSchema, refusalOf } from './changes';
import { chargedCents, estimateOf, estimateSchema } from './estimate';
import { changePreviewSchema, previewOf } from './preview';
import { type BillingFacts, type BillingState, forWholePeriod, includedMinutes } from './state';

const DAYS_BEFORE_FORECAST = 3;

const adviceSchema = bundleSchema.extend({
  /** In a month like the forecast. */
  savesCents: z.number(),
  preview: changePreviewSchema,
});
export type Advice = z.infer<typeof adviceSchema>;

export const outlookSchema = estimateSchema.extend({
  /** The invoice at the forecast's minutes. Null before the period's fourth day. */
  forecast: estimateSchema.extend({ minutes: z.number() }).nullable(),
  advice: adviceSchema.nullable(),
});
export type Outlook = z.infer<typeof outlookSchema>;

/** Minutes used ÷ time elapsed × the period's length, from the fourth day. */
export function forecastOf(
  state: BillingState,
  { now, timeZone }: Pick<BillingFacts, 'now' | 'timeZone'>,
): Forecast | null {
  const { periodStart, startsAt, endsAt, usedMinutes } = state.period;
  const daysPassed = daysBetween(periodStart, localDate(now, timeZone));
  if (state.canceledOn || daysPassed < DAYS_BEFORE_FORECAST) return null;
  const elapsed = now - startsAt;
  const allowance = includedMinutes(state);
  const minutes = Math.round((usedMinutes * (endsAt - startsAt)) / elapsed);
  const runsOut = usedMinutes < allowance && minutes > allowance;
  return {
    minutes,
    runsOutOn: runsOut ? localDate(startsAt + (allowance * elapsed) / usedMinutes, timeZone) : null,
  };
}

function atMinutes(state: BillingState, usedMinutes: number, facts: BillingFacts): BillingState {
  const notBilledMinutes = facts.hasGoneLive ? state.period.notBilledMinutes : usedMinutes;
  return { ...state, period: { ...state.period, usedMinutes, notBilledMinutes } };
}

function monthlyCost(state: BillingState, plan: Plan, packs: AddOn[]): number {
  const trial = state.trial && plan.id === state.plan.id;
  return chargedCents({ ...state, plan, trial, addOns: packs.map(forWholePeriod) });
}

function subsetsOf<Item>(items: Item[]): Item[][] {
  return items.reduce<Item[][]>(
    (sets, item) => [...sets, ...sets.map((set) => [...set, item])],
    [[]],
  );
}

function adviceFor(
  state: BillingState,
  forecast: BillingState,
  facts: BillingFacts,
): Advice | null {
  if (state.cancelsAtRenewal) return null;
  const keptPacks = state.addOns.filter((addOn) => isMinutePack(addOn) && !addOn.ending);
  const present = monthlyCost(forecast, state.nextPlan ?? state.plan, keptPacks);
  // With the limit in the sum, the cheapest choice would be to turn callers away.
  const answeringAll = { ...forecast, overageLimitCents: null };
  const packSets = subsetsOf(state.prices.addOns.filter(isMinutePack));
  const best = state.prices.plans
    .flatMap((plan) =>
      packSets.map((packs) => ({
        plan: plan.id,
        packs: packs.map(({ id }) => id),
        savesCents: present - monthlyCost(answeringAll, plan, packs),
      })),
    )
    .filter(({ savesCents }) => savesCents > 0)
    .sort((a, b) => b.savesCents - a.savesCents)
    .find((bundle) => !refusalOf(state, { kind: 'bundle', ...bundle }, facts));
  return best ? { ...best, preview: previewOf(state, { kind: 'bundle', ...best }, facts) } : null;
}

/** The next invoice so far and as forecast, and the cheapest plan and packs when they cost less. */
export function outlookOf(state: BillingState, facts: BillingFacts): Outlook {
  const minutes = forecastOf(state, facts)?.minutes;
  if (minutes === undefined) return { ...estimateOf(state), forecast: null, advice: null };
  const forecast = atMinutes(state, minutes, facts);
  return {
    ...estimateOf(state),
    forecast: { ...estimateOf(forecast), minutes },
    advice: adviceFor(state, forecast, facts),
  };
}
