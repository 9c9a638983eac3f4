import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type BookingRequest, localDate, MINUTE_MS, problem } from '@receptionist/contract';
import type { Selectable } from 'kysely';
import { readLineNumber } from '../calls/callerNumber';
import type { Tables } from '../platform/database/tables';
import type { Reader, Scope, Writer } from '../platform/scope';
import { holdExpiry, providerCancellation } from './jobs';
import { readUsableLink, type UsableLink, withCalendar } from './link';
import { CalendarUnavailable, SlotTaken } from './providers/provider';
import { unbookedSlots } from './slots';
import { titleOf } from './texts';

type BookingRow = Selectable<Tables['bookings']>;
type Hold = Omit<Selectable<Tables['slotHolds']>, 'businessId' | 'askingUntil'>;
type Details = Pick<BookingRow, 'callExternalId' | 'callerE164' | 'callerName' | 'note'>;

interface Attempt {
  link: UsableLink;
  hold: Hold;
  details: Details;
  /** The provider was asked before, and did not answer. */
  isRetry: boolean;
}

const ASKING_MS = MINUTE_MS;
const HOLD_MS = 10 * MINUTE_MS;
const WAIT_STEP_MS = 50;

const expiryIdOf = ({ id }: Hold): string => `hold-${id}`;

function readBooking({ db }: Reader, externalId: string): Promise<BookingRow | undefined> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where('externalId', '=', externalId)
    .executeTakeFirst();
}

/** As in a call report, a missing field erases nothing. */
function detailsOf(
  { business }: Reader,
  request: BookingRequest,
  earlier: BookingRow | undefined,
): Details {
  const number = request.caller ? readLineNumber(request.caller, business.region) : null;
  return {
    callExternalId: request.callExternalId ?? earlier?.callExternalId ?? null,
    callerE164: number ?? earlier?.callerE164 ?? null,
    callerName: request.callerName ?? earlier?.callerName ?? null,
    note: request.note ?? earlier?.note ?? null,
  };
}

async function revise(
  writer: Writer,
  booking: BookingRow,
  changes: Partial<Omit<BookingRow, 'businessId'>>,
): Promise<void> {
  if (Object.entries(changes).every(([name, value]) => booking[name as keyof BookingRow] === value))
    return;
  const revision = { ...changes, sequence: booking.sequence + 1, changedAt: Date.now() };
  await writer.db.updateTable('bookings').set(revision).where('id', '=', booking.id).execute();
  writer.publish({ type: 'booking', id: booking.id });
}

/** Keeps the slot for this caller, so that the provider can be asked outside the business's lock. */
async function holdSlot(
  writer: Writer,
  externalId: string,
  request: BookingRequest,
): Promise<Attempt | 'booked' | 'wait'> {
  const { db, business } = writer;
  const now = Date.now();
  const startsAt = Date.parse(request.start);
  const holds = await db
    .selectFrom('slotHolds')
    .selectAll()
    .where('externalId', '=', externalId)
    .execute();
  if (holds.some(({ askingUntil }) => askingUntil > now)) return 'wait';

  const booking = await readBooking(writer, externalId);
  const details = detailsOf(writer, request, booking);
  if (booking?.startsAt === startsAt) {
    await revise(writer, booking, details);
    return 'booked';
  }

  const link = business.bookingEnabled && (await readUsableLink(writer));
  if (!link)
    throw new SlotTaken(problem('booking_off', 'Booking is off, or no calendar is connected.'));
  const slots = await unbookedSlots(
    writer,
    link,
    localDate(startsAt, business.timeZone),
    externalId,
  );
  const slot = slots.find((free) => free.startsAt === startsAt);
  if (!slot) throw new SlotTaken();

  const unanswered = holds.find(
    (held) => held.startsAt === startsAt && held.provider === link.provider,
  );
  const hold = { ...slot, id: unanswered?.id ?? randomUUID(), externalId, provider: link.provider };
  const askingUntil = now + ASKING_MS;
  await db
    .insertInto('slotHolds')
    .values({ ...hold, askingUntil })
    .onConflict((clash) => clash.column('id').doUpdateSet({ askingUntil }))
    .execute();
  await writer.enqueue(
    holdExpiry,
    { ...slot, id: hold.id, provider: hold.provider },
    { id: expiryIdOf(hold), runAt: now + HOLD_MS },
  );
  return { link, hold, details, isRetry: Boolean(unanswered) };
}

async function release({ db }: Writer, hold: Hold): Promise<void> {
  await db.deleteFrom('slotHolds').where('id', '=', hold.id).execute();
  await db.deleteFrom('jobs').where('id', '=', expiryIdOf(hold)).execute();
}

function cancelAtProvider(writer: Writer, { provider, reference }: BookingRow): Promise<void> {
  return writer.enqueue(providerCancellation, { provider, reference });
}

async function confirm(
  writer: Writer,
  { hold, details }: Attempt,
  reference: string,
): Promise<void> {
  await release(writer, hold);
  const moved = await readBooking(writer, hold.externalId);
  if (moved) {
    await cancelAtProvider(writer, moved);
    return revise(writer, moved, { ...hold, ...details, reference, id: moved.id });
  }
  await writer.db
    .insertInto('bookings')
    .values({ ...hold, ...details, reference, sequence: 0, changedAt: Date.now() })
    .execute();
  writer.publish({ type: 'booking', id: hold.id });
}

function askProvider(scope: Scope, { link, hold, details, isRetry }: Attempt): Promise<string> {
  return withCalendar(scope, link, async (calendar) => {
    const madeEarlier = isRetry && (await calendar.find(hold));
    if (madeEarlier) return madeEarlier;
    if ((await calendar.freeTimes([hold])).length === 0) throw new SlotTaken();
    return calendar.book({ ...hold, ...details, title: titleOf(scope.business, details) });
  });
}

/** Books a slot or moves a booking to it. A repeat that comes while the first is under way waits for it. */
export async function book(
  scope: Scope,
  externalId: string,
  request: BookingRequest,
): Promise<void> {
  const attempt = await scope.write((writer) => holdSlot(writer, externalId, request));
  if (attempt === 'booked') return;
  if (attempt === 'wait') return sleep(WAIT_STEP_MS).then(() => book(scope, externalId, request));

  const reference = await askProvider(scope, attempt).catch(async (error: unknown) => {
    await scope.write(async (writer) => {
      if (!(error instanceof CalendarUnavailable)) return release(writer, attempt.hold);
      // It may have been made there, so the slot stays held for a repeat to look.
      await writer.db
        .updateTable('slotHolds')
        .set({ askingUntil: 0 })
        .where('id', '=', attempt.hold.id)
        .execute();
    });
    throw error;
  });
  await scope.write((writer) => confirm(writer, attempt, reference));
}

export async function cancel(writer: Writer, externalId: string): Promise<void> {
  const booking = await readBooking(writer, externalId);
  if (!booking) return;
  await writer.db.deleteFrom('bookings').where('id', '=', booking.id).execute();
  await cancelAtProvider(writer, booking);
  writer.publish({ type: 'booking', id: booking.id });
}
