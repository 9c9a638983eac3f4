import {
  applyBillingChange,
  type BillingChange,
  type BillingFacts,
  BillingRefusal,
  type BillingState,
  defaultCatalogue,
  offersOf,
  outlookOf,
  previewOf,
  startBilling,
  subscriptionOf,
} from '@receptionist/contract';
import { ApiFailure } from '../failure';
import type { BillingService } from './BillingService';

/** A test arranges a situation, such as an overdue invoice or a busy month, by changing `state` and `facts`. */
export interface MemoryBilling extends BillingService {
  state: BillingState;
  facts: BillingFacts;
}

async function refusingAsTheServerDoes<Result>(applyRule: () => Result): Promise<Result> {
  try {
    return applyRule();
  } catch (error) {
    if (!(error instanceof BillingRefusal)) throw error;
    const { problem, field } = error;
    throw field ? new ApiFailure(422, problem, { [field]: problem }) : new ApiFailure(409, problem);
  }
}

/** A new business's subscription, kept in memory under the same rules as on the server. */
export function createMemoryBilling(given: Partial<BillingFacts> = {}): MemoryBilling {
  const facts: BillingFacts = {
    now: Date.now(),
    timeZone: 'UTC',
    catalogue: defaultCatalogue,
    members: 1,
    hasGoneLive: true,
    mobileVerified: true,
    canSendTexts: true,
    overdue: null,
    ...given,
  };

  async function make(change: BillingChange) {
    await refusingAsTheServerDoes(() => {
      billing.state = applyBillingChange(billing.state, change, billing.facts);
    });
    return billing.getSubscription();
  }

  const billing: MemoryBilling = {
    state: startBilling(facts),
    facts,
    getSubscription: async () => subscriptionOf('in-memory', billing.state, billing.facts),
    getOffers: async () => offersOf(billing.state, billing.facts),
    getEstimate: async () => outlookOf(billing.state, billing.facts),
    preview: (change) =>
      refusingAsTheServerDoes(() => previewOf(billing.state, change, billing.facts)),
    setAddOn: (id, on) => make({ kind: 'add_on', id, on }),
    applyAdvice: (bundle) => make({ kind: 'bundle', ...bundle }),
    setOverageLimit: (cents) => make({ kind: 'overage_limit', cents }),
    openPortal: async () => 'https://billing.invalid/portal',
  };
  return billing;
}
