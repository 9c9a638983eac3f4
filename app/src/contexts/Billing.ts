import { createContext } from 'react';
import type { BillingService } from '../services/billing/BillingService';
import { serverBilling } from '../services/billing/serverBilling';

/** The app needs no provider. A test provides the in-memory version. */
export const BillingContext = createContext<BillingService>(serverBilling);
