import { z } from 'zod';
import { businessSchema } from '../accounts/business';
import { endpoint } from '../common/endpoint';
import { asIssue, problem } from '../common/problems';

export const MOBILE_CODE = { digits: 6, lifeMinutes: 10, attempts: 5 } as const;

export const sendMobileCode = endpoint({
  method: 'POST',
  path: '/business/mobile/code',
  access: 'admin',
  summary: "Text a code to the business's mobile. It replaces any earlier one",
  reply: z.object({ sentTo: z.string(), expiresAt: z.string() }),
});

export const verifyMobile = endpoint({
  method: 'POST',
  path: '/business/mobile/verify',
  access: 'admin',
  summary: 'Verify the mobile with its code, within 10 minutes and 5 attempts',
  body: z.object({
    code: z
      .string()
      .overwrite((typed) => typed.replace(/[\s\p{Cf}-]/gu, ''))
      .refine(
        (code) => code.length === MOBILE_CODE.digits && !/\D/.test(code),
        asIssue(problem('mobile_code_format', 'Enter the 6 digits from the text.')),
      ),
  }),
  reply: businessSchema,
});

export const goLive = endpoint({
  method: 'POST',
  path: '/business/go-live',
  access: 'admin',
  summary: 'Start or resume answering. 409 with `mobile_unverified`, else `hours_missing`',
  reply: businessSchema,
});

export const pauseAnswering = endpoint({
  method: 'POST',
  path: '/business/pause',
  access: 'admin',
  summary: 'Have the agent forward calls until the business goes live again',
  reply: businessSchema,
});
