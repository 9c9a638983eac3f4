import { gaugeLevel } from '@receptionist/contract';
import { formatCount, formatDate } from '../billing/format';
import { noticeText } from '../billing/noticeTexts';
import { notifyMembers } from '../notifications/notify';
import type { PeriodRow } from '../platform/database/tables/billing';
import type { Writer } from '../platform/scope';
import { updatePeriod } from './periods';

const PERCENT_AT = { green: 0, amber: 75, red: 100 };

export function percentReached(usedMinutes: number, includedMinutes: number): number {
  return PERCENT_AT[gaugeLevel(usedMinutes, includedMinutes)];
}

/** Tells the admins once at 75% and once at 100%. A call that passes both gives only the second. */
export async function alertAdmins(writer: Writer, period: PeriodRow): Promise<void> {
  const percent = percentReached(period.usedMinutes, period.includedMinutes);
  if (percent <= period.alertedPercent || period.chargesFrom === null) return;
  await updatePeriod(writer, period, { alertedPercent: percent });
  await notifyMembers(writer, {
    type: 'usage',
    id: period.id,
    audience: 'admins',
    text: (language) => ({
      title: noticeText(language, percent === PERCENT_AT.red ? 'minutesSpent' : 'minutesLow'),
      body: noticeText(language, 'minutesUsed', {
        used: formatCount(language, period.usedMinutes),
        included: formatCount(language, period.includedMinutes),
        date: formatDate(language, period.periodEnd),
      }),
    }),
  });
}
