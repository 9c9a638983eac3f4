import { z } from 'zod';
import { endpoint } from '../common/endpoint';
import { text } from '../common/fields';

const subscriptionSchema = z.object({
  businessId: z.string(),
  plan: z.string(),
  status: z.enum(['trial', 'active', 'past_due', 'canceled']),
  includedMinutes: z.number(),
  periodStart: z.string(),
  periodEnd: z.string(),
  /** Add-ons that work now, those that end at renewal included. */
  addOns: z.array(z.string()),
  endingAddOns: z.array(z.string()),
  /** A smaller plan that starts at renewal. */
  nextPlan: z.string().nullable(),
  cancelsAtRenewal: z.boolean(),
  /** Null outside a trial and until the business has gone live. */
  trialEndsOn: z.string().nullable(),
  overageLimitCents: z.number().nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const getSubscription = endpoint({
  method: 'GET',
  path: '/subscription',
  access: 'admin',
  summary: 'The plan, its status and its add-ons',
  reply: subscriptionSchema,
  staleOn: ['billing', 'business'],
});

export const setAddOn = endpoint({
  method: 'PUT',
  path: '/subscription/add-ons/:id',
  access: 'admin',
  summary: 'Switch an add-on on now, or off at renewal. Safe to repeat',
  params: z.object({ id: text(1, 64) }),
  body: z.object({ on: z.boolean() }),
  reply: subscriptionSchema,
});

export const setPlan = endpoint({
  method: 'PUT',
  path: '/subscription/plan',
  access: 'admin',
  summary: 'Move to a larger plan now, or to a smaller one at renewal',
  body: z.object({ plan: text(1, 64) }),
  reply: subscriptionSchema,
});

export const setOverageLimit = endpoint({
  method: 'PUT',
  path: '/subscription/overage-limit',
  access: 'admin',
  summary: 'Cap overage in cents, or lift the cap with null',
  body: z.object({ cents: z.number().int().min(0).max(100_000_000).nullable() }),
  reply: subscriptionSchema,
});

export const createPortalLink = endpoint({
  method: 'POST',
  path: '/subscription/portal',
  access: 'admin',
  summary: 'A short-lived, single-use link to the billing portal',
  reply: z.object({ url: z.string() }),
});
