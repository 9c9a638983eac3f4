import {
  type CalendarLink,
  type CalendarProvider,
  isoInstant,
  MINUTE_MS,
} from '@receptionist/contract';
import type { Selectable, Updateable } from 'kysely';
import type { Tables } from '../platform/database/tables';
import type { Reader, Scope, Writer } from '../platform/scope';
import { unseal } from '../platform/seal';
import { randomToken } from '../platform/secrets';
import { acuityCalendar } from './providers/acuity';
import { calcomCalendar } from './providers/calcom';
import { googleCalendar } from './providers/google';
import { hostedCalendar } from './providers/hosted';
import {
  type Account,
  type Calendar,
  type Credentials,
  NeedsReconnecting,
} from './providers/provider';
import { calendarSettings } from './settings';

export type LinkRow = Selectable<Tables['calendarLinks']>;
export type UsableLink = LinkRow & { provider: CalendarProvider };

export const CREDENTIALS_SEAL = 'calendarCredentials';

const CALENDARS: Record<CalendarProvider, (account: Account) => Calendar> = {
  hosted: hostedCalendar,
  google: googleCalendar,
  calcom: calcomCalendar,
  acuity: acuityCalendar,
};

export function readLink({ db }: Reader): Promise<LinkRow | undefined> {
  return db.selectFrom('calendarLinks').selectAll().executeTakeFirst();
}

/** One in `error` is still tried, so that it mends itself if the refusal was passing. */
export async function readUsableLink(reader: Reader): Promise<UsableLink | undefined> {
  const link = await readLink(reader);
  return link?.provider && link.status !== 'disconnected'
    ? { ...link, provider: link.provider }
    : undefined;
}

export async function saveLink(
  writer: Writer,
  changes: Updateable<Tables['calendarLinks']>,
): Promise<void> {
  await writer.db
    .insertInto('calendarLinks')
    .values({
      status: 'disconnected',
      feedToken: randomToken(),
      appointmentTypes: '[]',
      ...changes,
    })
    .onConflict((clash) => clash.column('businessId').doUpdateSet(changes))
    .execute();
  writer.publish({ type: 'booking', id: writer.business.id });
}

export async function describeLink(reader: Reader, showsFeed: boolean): Promise<CalendarLink> {
  const { business, services } = reader;
  const link = await readLink(reader);
  const feedToken = showsFeed && link?.provider === 'hosted' ? link.feedToken : null;
  const hasGoogle = Boolean(calendarSettings(services).GOOGLE_CALENDAR_CLIENT_ID);
  return {
    businessId: business.id,
    provider: link?.provider ?? null,
    status: link?.status ?? 'disconnected',
    feedToken,
    feedUrl: feedToken && `${services.publicUrl()}/feeds/${feedToken}/bookings.ics`,
    lastSyncAt: link?.lastSyncAt ? isoInstant(link.lastSyncAt) : null,
    appointmentTypes: link?.appointmentTypes ?? [],
    appointmentTypeId: link?.appointmentTypeId ?? null,
    providers: (Object.keys(CALENDARS) as CalendarProvider[]).filter(
      (name) => hasGoogle || name !== 'google',
    ),
  };
}

export function credentialsOf({ services }: Reader, link: LinkRow | undefined): Credentials {
  return link?.sealedCredentials
    ? unseal(services.secrets, CREDENTIALS_SEAL, link.sealedCredentials)
    : {};
}

export function calendarOf(
  reader: Reader,
  provider: CalendarProvider,
  credentials: Credentials,
  appointmentTypeId: string | null = null,
): Calendar {
  const settings = calendarSettings(reader.services);
  return CALENDARS[provider]({
    settings,
    credentials,
    appointmentTypeId,
    timeZone: reader.business.timeZone,
  });
}

async function noteStatus(
  scope: Scope,
  link: LinkRow,
  status: 'connected' | 'error',
): Promise<void> {
  const isRecent = status === 'error' || Date.now() - (link.lastSyncAt ?? 0) < MINUTE_MS;
  if (link.provider === 'hosted' || (link.status === status && isRecent)) return;
  await scope.write(async (writer) => {
    // An admin may have reconnected while the provider was being asked.
    if ((await readLink(writer))?.sealedCredentials !== link.sealedCredentials) return;
    await saveLink(writer, status === 'error' ? { status } : { status, lastSyncAt: Date.now() });
  });
}

/** Runs work against the linked calendar, and keeps the link's status true to how that went. */
export async function withCalendar<Result>(
  scope: Scope,
  link: UsableLink,
  work: (calendar: Calendar) => Promise<Result>,
): Promise<Result> {
  try {
    const result = await work(
      calendarOf(scope, link.provider, credentialsOf(scope, link), link.appointmentTypeId),
    );
    await noteStatus(scope, link, 'connected');
    return result;
  } catch (error) {
    if (error instanceof NeedsReconnecting) await noteStatus(scope, link, 'error');
    throw error;
  }
}
