import { z } from 'zod';
import { endpoint } from '../common/endpoint';
import { languageSchema, listOf } from '../common/fields';

const timeZoneSchema = z.object({
  id: z.string(),
  /** Such as "Eastern Time". */
  name: z.string(),
  region: z.string(),
  country: z.string(),
});
export type TimeZoneChoice = z.infer<typeof timeZoneSchema>;

export const listTimeZones = endpoint({
  method: 'GET',
  path: '/time-zones',
  access: 'user',
  summary: 'Time zones with their names and countries, which a phone cannot list by itself',
  query: z.object({ language: languageSchema.default('en') }),
  reply: listOf(timeZoneSchema),
});

/** "New York" for `America/New_York`. */
export function cityOf(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
