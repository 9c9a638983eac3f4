import type { AddOn, Plan, Prices } from './catalogue';

export interface PeriodBounds {
  periodStart: string;
  /** The renewal date: the first day outside the period. */
  periodEnd: string;
  startsAt: number;
  endsAt: number;
}

export interface Period extends PeriodBounds {
  usedMinutes: number;
  /** The part of `usedMinutes` that never counts toward overage. */
  notBilledMinutes: number;
}

export interface HeldAddOn extends AddOn {
  /** What it costs in this period. */
  cents: number;
  /** The days that `cents` pays for, or null for the whole period. */
  days: number | null;
  ending: boolean;
}

export interface Credit {
  id: string;
  note: string;
  cents: number;
}

/** What a business has agreed to, at the prices that held when its period opened. */
export interface Terms {
  prices: Prices;
  /** The period starts `month` months after `anchor`, so a short month moves no later one. */
  anchor: string;
  month: number;
  plan: Plan;
  nextPlan: Plan | null;
  addOns: HeldAddOn[];
  trial: boolean;
  trialEndsOn: string | null;
  cancelsAtRenewal: boolean;
  canceledOn: string | null;
  overageLimitCents: number | null;
  credits: Credit[];
}

export interface BillingState extends Terms {
  period: Period;
}

/** What the rules need to know besides the state. */
export interface BillingFacts {
  now: number;
  timeZone: string;
  /** The operator's catalogue today, which applies from the next period. */
  catalogue: Prices;
  members: number;
  hasGoneLive: boolean;
  mobileVerified: boolean;
  canSendTexts: boolean;
  /** The invoices that are past due: the earliest due date and their total. */
  overdue: { dueOn: string; cents: number } | null;
}

export function sumOf<Item>(items: readonly Item[], amount: (item: Item) => number): number {
  return items.reduce((total, item) => total + amount(item), 0);
}

export function includedMinutes({ plan, addOns }: Terms): number {
  return plan.minutes + sumOf(addOns, ({ minutes }) => minutes);
}

export function memberLimit({ plan, addOns }: Terms): number {
  return plan.members + sumOf(addOns, ({ members }) => members);
}

export function forWholePeriod(addOn: AddOn): HeldAddOn {
  return { ...addOn, cents: addOn.monthlyCents, days: null, ending: false };
}
