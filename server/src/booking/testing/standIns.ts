// Loopback stand-ins for the three providers. Each refuses a request that departs from its documented form.
import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import formBody from '@fastify/formbody';
import fastify from 'fastify';

const HALF_HOUR = 30 * 60_000;
const SCOPES =
  'https://www.googleapis.com/auth/calendar.freebusy https://www.googleapis.com/auth/calendar.events.owned';

export const KEYS = {
  calcom: { apiKey: 'cal_live_secret' },
  acuity: { userId: '42', apiKey: 'acuity-secret' },
};

function freshState() {
  return {
    /** What the provider's calendar holds: `{id, start, ...the request}`. */
    appointments: [],
    /** A time that someone else takes just as it is being booked. */
    takenLate: undefined,
    fault: undefined as
      'revoked' | 'rateLimit' | 'timeout' | 'lostReply' | 'down' | 'unreadable' | undefined,
    grantedScopes: SCOPES,
    challenge: '',
    revokedTokens: [],
  };
}

function google(app, state) {
  app.get('/o/oauth2/v2/auth', ({ query }, reply) => {
    const isRight =
      query.access_type === 'offline' &&
      query.prompt === 'consent' &&
      query.response_type === 'code' &&
      query.scope === SCOPES;
    state.challenge = query.code_challenge;
    return reply.redirect(
      `${query.redirect_uri}?${isRight ? 'code=4%2Fcode' : 'error=invalid_request'}&state=${query.state}`,
    );
  });
  app.post('/revoke', ({ body }, reply) => {
    if (body.token !== 'google-refresh') return reply.code(400).send({ error: 'invalid_token' });
    state.revokedTokens.push(body.token);
    return {};
  });
  app.post('/token', ({ body }, reply) => {
    if (body.client_secret !== 'google-secret')
      return reply.code(401).send({ error: 'invalid_client' });
    const proof = createHash('sha256')
      .update(body.code_verifier ?? '')
      .digest('base64url');
    if (
      body.grant_type === 'authorization_code' &&
      body.code === '4/code' &&
      proof === state.challenge
    ) {
      return {
        access_token: 'access',
        expires_in: 3599,
        refresh_token: 'google-refresh',
        scope: state.grantedScopes,
      };
    }
    const isGood =
      body.grant_type === 'refresh_token' &&
      body.refresh_token === 'google-refresh' &&
      state.fault !== 'revoked';
    return isGood
      ? { access_token: 'access', expires_in: 3599 }
      : reply.code(400).send({ error: 'invalid_grant' });
  });
  app.register(
    async (api) => {
      const refuse = (reply, code, domain = 'global') =>
        reply.code(code).send({ error: { code, errors: [{ domain }] } });
      const named = (id) => state.appointments.find((event) => event.id === id);
      api.addHook('onRequest', async ({ headers }, reply) => {
        if (headers.authorization !== 'Bearer access') return refuse(reply, 401);
        if (state.fault === 'rateLimit') return refuse(reply, 403, 'usageLimits');
      });
      api.post('/freeBusy', ({ body }, reply) => {
        if (
          !Date.parse(body.timeMin) ||
          !Date.parse(body.timeMax) ||
          body.items[0].id !== 'primary'
        )
          return refuse(reply, 400);
        if (state.fault === 'unreadable')
          return {
            calendars: {
              primary: { busy: [], errors: [{ domain: 'global', reason: 'internalError' }] },
            },
          };
        const busy = state.appointments.map(({ start }) => ({
          start: new Date(start),
          end: new Date(start + HALF_HOUR),
        }));
        return { calendars: { primary: { busy } } };
      });
      api.post('/calendars/primary/events', ({ body }, reply) => {
        if (!/^[a-v0-9]{5,1024}$/.test(body.id) || !body.end.timeZone) return refuse(reply, 400);
        if (named(body.id)) return refuse(reply, 409);
        return state.add(
          { ...body, start: Date.parse(body.start.dateTime) },
          { id: body.id, status: 'confirmed' },
        );
      });
      api.get('/calendars/primary/events/:id', ({ params }, reply) =>
        named(params.id) ? { id: params.id, status: 'confirmed' } : refuse(reply, 404),
      );
      api.delete('/calendars/primary/events/:id', ({ params }, reply) =>
        state.remove(params.id) ? reply.code(204).send() : refuse(reply, 410),
      );
    },
    { prefix: '/calendar/v3' },
  );
}

function calcom(app, state) {
  const refuse = (reply, code, message = '') =>
    reply.code(code).send({ status: 'error', error: { code, message } });
  const serve = (method, url, version, handle) =>
    app.route({
      method,
      url,
      async handler(request, reply) {
        const isKeyGood =
          request.headers.authorization === `Bearer ${KEYS.calcom.apiKey}` &&
          state.fault !== 'revoked';
        // Public event types serve their slots to any key.
        if (!isKeyGood && url !== '/slots') return refuse(reply, 401);
        if (state.fault === 'rateLimit') return refuse(reply, 429);
        if (request.headers['cal-api-version'] !== version)
          return refuse(reply, 404, 'wrong version');
        const data = await handle(request, reply);
        return reply.sent ? reply : { status: 'success', data };
      },
    });
  const fields = (emailRequired) => [
    { slug: 'name', required: true },
    { slug: 'email', required: emailRequired },
    { slug: 'attendeePhoneNumber', required: true },
  ];
  serve('GET', '/me', undefined, () => ({ id: 1, username: 'owner' }));
  serve('GET', '/event-types', '2024-06-14', ({ query }) =>
    query.username === 'owner'
      ? [
          {
            id: 7,
            title: 'Visit',
            lengthInMinutes: 30,
            locations: [{ type: 'attendeePhone' }],
            bookingFields: fields(false),
          },
          {
            id: 8,
            title: 'Long visit',
            lengthInMinutes: 60,
            locations: [],
            bookingFields: fields(false),
          },
          {
            id: 9,
            title: 'Video call',
            lengthInMinutes: 30,
            locations: [],
            bookingFields: fields(true),
          },
        ]
      : [],
  );
  serve('GET', '/slots', '2024-09-04', ({ query }) => ({
    [query.start.slice(0, 10)]: state
      .freeStarts(Date.parse(query.start), Date.parse(query.end))
      .map((start) => ({ start: new Date(start) })),
  }));
  serve('POST', '/bookings', '2026-02-25', ({ body }, reply) => {
    const start = Date.parse(body.start);
    if (
      !Number.isInteger(body.eventTypeId) ||
      !body.attendee.phoneNumber ||
      !body.attendee.timeZone
    )
      return refuse(reply, 400, '{email}error_required_field');
    if (body.eventTypeId === 7 && body.location?.phone !== body.attendee.phoneNumber)
      return refuse(reply, 400, '{location}error_required_field');
    if (start === state.takenLate)
      return refuse(reply, 400, 'User either already has booking at this time or is not available');
    return state.add(
      { ...body, id: `uid${start}`, start },
      { uid: `uid${start}`, status: 'accepted' },
    );
  });
  serve('GET', '/bookings', '2024-08-13', ({ query }) =>
    state.appointments
      .filter(
        ({ start }) => start >= Date.parse(query.afterStart) && start < Date.parse(query.beforeEnd),
      )
      .map(({ id, metadata }) => ({ uid: id, status: 'accepted', metadata })),
  );
  serve('POST', '/bookings/:uid/cancel', '2026-02-25', ({ params, body }, reply) =>
    body.cancellationReason && state.remove(params.uid) ? {} : refuse(reply, 404),
  );
}

function acuity(app, state) {
  const refuse = (reply, code, error) =>
    reply.code(code).send({ status_code: code, error, message: error });
  app.addHook('onRequest', async ({ headers }, reply) => {
    if (
      headers.authorization !== `Basic ${btoa(`${KEYS.acuity.userId}:${KEYS.acuity.apiKey}`)}` ||
      state.fault === 'revoked'
    )
      return refuse(reply, 401, 'unauthorized');
    if (state.fault === 'rateLimit') return refuse(reply, 429, 'too_many_requests');
  });
  app.get('/appointment-types', () => [
    { id: 7, name: 'Visit', active: true, duration: 30, type: 'service', calendarIDs: [1, 2] },
    { id: 8, name: 'Retired', active: false, duration: 30, type: 'service', calendarIDs: [1] },
  ]);
  app.get('/availability/times', ({ query }, reply) => {
    if (query.appointmentTypeID !== '7') return refuse(reply, 400, 'bad_request');
    const midnight = Date.parse(`${query.date}T00:00:00-04:00`);
    // Calendar 1 is always full, and a time that is taken late is gone at the last look.
    const starts = state
      .freeStarts(midnight, midnight + 48 * HALF_HOUR)
      .filter(
        (start) => query.calendarID !== '1' && !(query.calendarID && start === state.takenLate),
      );
    return starts.map((start) => ({
      time: `${new Date(start - 8 * HALF_HOUR).toISOString().slice(0, 19)}-0400`,
    }));
  });
  app.post('/appointments', ({ query, body }, reply) => {
    if (query.admin !== 'true') return refuse(reply, 400, 'required_email');
    if (body.calendarID !== 2) return refuse(reply, 400, 'invalid_calendar');
    if (!body.lastName) return refuse(reply, 400, 'required_last_name');
    const start = Date.parse(body.datetime);
    return state.add({ ...body, id: start, start }, { id: start, duration: '30' });
  });
  app.get('/appointments', () => state.appointments);
  app.put('/appointments/:id/cancel', ({ params }, reply) =>
    state.remove(Number(params.id)) ? { canceled: true } : refuse(reply, 404, 'not_found'),
  );
}

export async function startStandIns({ timeoutMs = 5000 } = {}) {
  const state = {
    ...freshState(),
    reset: () => Object.assign(state, freshState()),
    freeStarts: (from, until) =>
      Array.from(
        { length: (until - from) / HALF_HOUR },
        (_, step) => from + step * HALF_HOUR,
      ).filter((time) => !state.appointments.some(({ start }) => start === time)),
    async add(appointment, answer) {
      state.appointments.push(appointment);
      if (state.fault === 'lostReply') await sleep(timeoutMs * 2);
      return answer;
    },
    remove(id) {
      const index = state.appointments.findIndex((appointment) => appointment.id === id);
      return index >= 0 && state.appointments.splice(index, 1);
    },
  };
  const app = fastify({ forceCloseConnections: true });
  await app.register(formBody);
  app.addHook('onRequest', async (_request, reply) => {
    if (state.fault === 'timeout') await sleep(timeoutMs * 2);
    if (state.fault === 'down') return reply.code(502).send('<html>Bad gateway</html>');
  });
  for (const provider of [google, calcom, acuity])
    app.register(async (group) => provider(group, state), { prefix: `/${provider.name}` });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const settings = {
    GOOGLE_CALENDAR_CLIENT_ID: 'google-client',
    GOOGLE_CALENDAR_CLIENT_SECRET: 'google-secret',
    GOOGLE_CALENDAR_API_URL: `${url}/google`,
    CALCOM_API_URL: `${url}/calcom`,
    ACUITY_API_URL: `${url}/acuity`,
    CALENDAR_TIMEOUT_MS: String(timeoutMs),
  };
  return { state, settings, close: () => app.close() };
}
