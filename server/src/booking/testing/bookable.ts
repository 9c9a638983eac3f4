import {
  bookSlot,
  cancelBooking,
  connectCalendar,
  listSlots,
  saveHours,
  updateBusiness,
} from '@receptionist/contract';

/** Turns booking on with the hosted calendar, and gives the agent's booking routes for the business. */
export async function makeBookable(owner, { openMin = 540, closeMin = 720 } = {}) {
  const businessId = owner.business.id;
  await owner.call(saveHours, {
    body: { intervals: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, openMin, closeMin })) },
  });
  await owner.call(updateBusiness, { body: { bookingEnabled: true } });
  const { feedUrl } = await owner.call(connectCalendar, { body: { provider: 'hosted' } });
  const slots = (date) => owner.agent.send(listSlots, { params: { businessId }, query: { date } });
  return {
    ...owner,
    feedUrl,
    slots,
    starts: async (date) => (await slots(date)).data.items.map(({ start }) => start),
    book: (externalId, start, details = {}) =>
      owner.agent.send(bookSlot, {
        params: { businessId, externalId },
        body: { start, caller: '+14155550132', ...details },
      }),
    cancel: (externalId) => owner.agent.send(cancelBooking, { params: { businessId, externalId } }),
  };
}
