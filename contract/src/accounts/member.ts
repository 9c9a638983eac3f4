import { z } from 'zod';
import { endpoint } from '../common/endpoint';
import { languageSchema, text } from '../common/fields';
import { businessSchema } from './business';

const pushPlatformSchema = z.enum(['ios', 'android']);
export type PushPlatform = z.infer<typeof pushPlatformSchema>;

export const memberSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  authSubject: z.string(),
  /** What the team sees: the name given, or the first part of the email address. */
  name: z.string(),
  role: z.enum(['admin', 'staff']),
  /** The member's own choice, or else the business's. */
  language: languageSchema,
  /** The token of the device that holds this sign-in. */
  pushToken: z.string().nullable(),
  notifyCalls: z.boolean(),
  notifyMessages: z.boolean(),
  notifyTickets: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

const meSchema = z.object({
  user: z.object({ id: z.string(), email: z.string().nullable(), name: z.string() }),
  member: memberSchema.nullable(),
  business: businessSchema.nullable(),
});
export type Me = z.infer<typeof meSchema>;

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  access: 'user',
  summary: 'The signed-in member and business; both are null before onboarding',
  reply: meSchema,
  staleOn: ['business', 'team'],
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  access: 'user',
  summary: "Change one's name, language, push token or notification switches",
  body: z
    .object({
      name: text(1, 80),
      language: languageSchema.nullable(),
      pushToken: text(1, 1000).nullable(),
      pushPlatform: pushPlatformSchema.nullable(),
      notifyCalls: z.boolean(),
      notifyMessages: z.boolean(),
      notifyTickets: z.boolean(),
    })
    .partial(),
  reply: meSchema,
});
