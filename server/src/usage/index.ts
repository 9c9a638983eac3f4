import {
  getAnswering,
  getLedger,
  getUsage,
  listLedgerCalls,
  listUsagePeriods,
} from '@receptionist/contract';
import type { Area } from '../platform/area';
import { route } from '../platform/http/route';
import { answeringState } from './answering';
import { readLedger, readLedgerCalls, readPeriods, readUsage } from './ledger';

export const usage: Area = {
  routes: [
    route(getUsage, ({ scope }) => readUsage(scope)),
    route(listUsagePeriods, ({ scope, query }) => readPeriods(scope, query)),
    route(getLedger, ({ scope, params }) => readLedger(scope, params.id)),
    route(listLedgerCalls, ({ scope, params, query }) => readLedgerCalls(scope, params.id, query)),
    route(getAnswering, ({ scope }) => answeringState(scope)),
  ],
};
