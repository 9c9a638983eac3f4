import { z } from 'zod';
import { externalIdSchema } from '../calls/report';
import { numberAsText, part, spokenText } from '../calls/reportFields';
import { endpoint } from '../common/endpoint';
import {
  businessParams,
  dateSchema,
  idSchema,
  instantSchema,
  listOf,
  pageOf,
  pageQuery,
} from '../common/fields';

const slotSchema = z.object({ start: z.string(), end: z.string() });

const bookingSchema = slotSchema.extend({
  id: z.string(),
  externalId: z.string(),
  /** Null until the call in which it was made has been reported. */
  callId: z.string().nullable(),
  callerE164: z.string().nullable(),
  callerName: z.string().nullable(),
  note: z.string().nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const listBookings = endpoint({
  method: 'GET',
  path: '/bookings',
  access: 'member',
  summary: "Appointments that have not ended, soonest first; or with `callId`, all of that call's",
  query: pageQuery.extend({ callId: idSchema.optional() }),
  reply: pageOf(bookingSchema),
  staleOn: ['booking', 'call'],
});

export const listSlots = endpoint({
  method: 'GET',
  path: '/agent/businesses/:businessId/slots',
  access: 'agent',
  summary: "A day's free slots. None while booking is off; 503 while the calendar cannot be read",
  params: businessParams,
  query: z.object({ date: dateSchema }),
  reply: listOf(slotSchema),
});

const bookingParams = businessParams.extend({ externalId: externalIdSchema });

const bookingRequestSchema = z.object({
  start: instantSchema,
  callExternalId: part(externalIdSchema, numberAsText),
  caller: part(z.string(), numberAsText),
  callerName: spokenText(200),
  note: spokenText(2000),
});
export type BookingRequest = z.output<typeof bookingRequestSchema>;

export const bookSlot = endpoint({
  method: 'PUT',
  path: '/agent/businesses/:businessId/bookings/:externalId',
  access: 'agent',
  summary: 'Book a free slot, or move this booking to one; else 409. A repeat books once',
  params: bookingParams,
  body: bookingRequestSchema,
  reply: bookingSchema,
});

export const cancelBooking = endpoint({
  method: 'DELETE',
  path: '/agent/businesses/:businessId/bookings/:externalId',
  access: 'agent',
  summary: 'Cancel a booking. Safe to repeat',
  params: bookingParams,
});
