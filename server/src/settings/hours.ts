import type { Hours, HoursInterval } from '@receptionist/contract';
import type { Reader, Writer } from '../platform/scope';

/** The week's intervals, by weekday and then by opening time. */
export function readIntervals({ db }: Reader): Promise<HoursInterval[]> {
  return db
    .selectFrom('hoursIntervals')
    .select(['weekday', 'openMin', 'closeMin'])
    .orderBy('weekday')
    .orderBy('openMin')
    .execute();
}

export async function readHours(reader: Reader): Promise<Hours> {
  return { intervals: await readIntervals(reader), isSet: reader.business.hoursSavedAt !== null };
}

export async function replaceHours(writer: Writer, intervals: HoursInterval[]): Promise<Hours> {
  await writer.db.deleteFrom('hoursIntervals').execute();
  if (intervals.length > 0) {
    await writer.db.insertInto('hoursIntervals').values(intervals).execute();
  }
  await writer.updateBusiness({ hoursSavedAt: Date.now() });
  writer.publish({ type: 'settings', id: writer.business.id });
  return readHours(writer);
}
