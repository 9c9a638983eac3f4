import { DAY_MS, instantAt, intervalsOn, MINUTE_MS, plainDate } from '@receptionist/contract';
import type { Reader, Scope } from '../platform/scope';
import { readIntervals } from '../settings/hours';
import { readUsableLink, type UsableLink, withCalendar } from './link';
import { overlaps, type Span, wholeSpan } from './providers/provider';

/** No appointment is longer, which lets a search by start find all that reach into a span. */
export const LONGEST_APPOINTMENT_MS = DAY_MS;

/** A day's slots within the hours and still to come. They are laid out in real time, so a day with a clock change has more or fewer. */
async function slotsInHours(reader: Reader, link: UsableLink, date: string): Promise<Span[]> {
  const { timeZone, slotMinutes } = reader.business;
  const typeMinutes = link.appointmentTypes.find(
    ({ id }) => id === link.appointmentTypeId,
  )?.minutes;
  const length = Math.max(slotMinutes, typeMinutes ?? 0) * MINUTE_MS;
  const slots: Span[] = [];
  for (const { openMin, closeMin } of intervalsOn(
    await readIntervals(reader),
    plainDate(date).day(),
  )) {
    const closesAt = instantAt(date, closeMin, timeZone);
    for (
      let startsAt = instantAt(date, openMin, timeZone);
      startsAt + length <= closesAt;
      startsAt += slotMinutes * MINUTE_MS
    ) {
      if (startsAt > Date.now()) slots.push({ startsAt, endsAt: startsAt + length });
    }
  }
  return slots;
}

/** The slots that no booking or hold of ours overlaps. One booking's own are left out, so that it can move. */
export async function unbookedSlots(
  reader: Reader,
  link: UsableLink,
  date: string,
  exceptExternalId = '',
): Promise<Span[]> {
  const slots = await slotsInHours(reader, link, date);
  if (slots.length === 0) return slots;
  const day = wholeSpan(slots);
  const takenIn = (table: 'bookings' | 'slotHolds') =>
    reader.db
      .selectFrom(table)
      .select(['startsAt', 'endsAt'])
      .where('startsAt', '>', day.startsAt - LONGEST_APPOINTMENT_MS)
      .where('startsAt', '<', day.endsAt)
      .where('externalId', '!=', exceptExternalId)
      .execute();
  // Holds first: one that turns into a booking between the two reads is then still seen.
  const taken = [...(await takenIn('slotHolds')), ...(await takenIn('bookings'))];
  return slots.filter((slot) => !taken.some((span) => overlaps(slot, span)));
}

export async function freeSlots(scope: Scope, date: string): Promise<Span[]> {
  const link = scope.business.bookingEnabled && (await readUsableLink(scope));
  if (!link) return [];
  const slots = await unbookedSlots(scope, link, date);
  return slots.length === 0
    ? slots
    : withCalendar(scope, link, (calendar) => calendar.freeTimes(slots));
}
