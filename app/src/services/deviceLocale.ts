import { regionSchema } from '@receptionist/contract';
import { getCalendars, getLocales } from 'expo-localization';

/** Undefined where the device names no country, such as for Latin American Spanish. */
export function deviceRegion(): string | undefined {
  return regionSchema.safeParse(getLocales()[0]?.regionCode).data;
}

export function deviceTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}
