import { z } from 'zod';
import { endpoint } from '../common/endpoint';
import { languageSchema, text } from '../common/fields';
import { regionSchema, typedNumberOrIssue } from '../common/phone';
import { asIssue, problem } from '../common/problems';
import { isTimeZone } from '../common/time';

export const slotLengths = [15, 30, 60] as const;

export const businessSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  region: z.string().nullable(),
  mobileE164: z.string(),
  mobileVerified: z.boolean(),
  fallbackE164: z.string().nullable(),
  receptionistE164: z.string().nullable(),
  status: z.enum(['draft', 'live', 'paused']),
  language: languageSchema,
  bookingEnabled: z.boolean(),
  slotMinutes: z.number(),
  createdAt: z.string(),
});
export type Business = z.infer<typeof businessSchema>;

const businessDetails = z.object({
  name: text(1, 120),
  timeZone: text(1, 64).refine(
    isTimeZone,
    asIssue(problem('bad_time_zone', 'Use an IANA time zone such as America/New_York.')),
  ),
  mobileE164: text(1, 64),
  language: languageSchema,
  region: regionSchema.nullish(),
});

export const createBusiness = endpoint({
  method: 'POST',
  path: '/business',
  access: 'user',
  summary: 'Finish onboarding: create a draft business with this user as its admin',
  creates: true,
  body: businessDetails.transform((details, context) => ({
    ...details,
    mobileE164: typedNumberOrIssue(details.mobileE164, details.region, context, ['mobileE164']),
  })),
  reply: businessSchema,
});

export const updateBusiness = endpoint({
  method: 'PATCH',
  path: '/business',
  access: 'admin',
  summary: "Change the business. Numbers without a prefix are read in the business's region",
  body: businessDetails
    .extend({
      bookingEnabled: z.boolean(),
      slotMinutes: z.literal(slotLengths),
      fallbackE164: text(0, 64).nullable(),
    })
    .partial(),
  reply: businessSchema,
});
