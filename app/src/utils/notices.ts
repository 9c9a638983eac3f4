import type {
  Answering,
  BillingNotice,
  NotAnsweringReason,
  UsagePeriod,
} from '@receptionist/contract';

export type NoticeKind = NotAnsweringReason | BillingNotice['kind'] | 'over_allowance';

export interface Notice {
  kind: NoticeKind;
  date?: string;
  cents?: number;
  minutesOver?: number;
  forwardTo?: string | null;
}

interface Standing {
  answering?: Answering;
  usage?: UsagePeriod;
  /** Staff have none. */
  billing?: BillingNotice[];
}

/** What the business should be told, most pressing first. */
export function dueNotices({ answering, usage, billing = [] }: Standing): Notice[] {
  const notices: Notice[] = [];
  if (answering?.reason) {
    const forwardTo = answering.reason === 'draft' ? null : answering.forwardTo;
    notices.push({ kind: answering.reason, date: usage?.periodEnd, forwardTo });
  }
  const minutesOver = usage ? usage.usedMinutes - usage.includedMinutes : 0;
  if (minutesOver > 0 && answering?.reason !== 'canceled')
    notices.push({ kind: 'over_allowance', minutesOver });
  return [...notices, ...billing.filter(({ kind }) => kind !== answering?.reason)];
}
