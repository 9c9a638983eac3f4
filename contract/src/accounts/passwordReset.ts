import { z } from 'zod';
import { endpoint } from '../common/endpoint';
import { languageSchema, text } from '../common/fields';
import { emailSchema, newPasswordSchema, tokensSchema } from './session';

export const RESET_CODE = { digits: 8, minutes: 15 } as const;

export const requestPasswordReset = endpoint({
  method: 'POST',
  path: '/auth/reset/code',
  access: 'public',
  summary: 'Email a reset code. The answer is the same whether or not the address has an account',
  body: z.object({ email: emailSchema, language: languageSchema.default('en') }),
  reply: z.object({
    /** `terminal` on a loopback server with no SMTP server, which prints its mail. */
    delivery: z.enum(['email', 'terminal']),
  }),
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/reset',
  access: 'public',
  summary: 'Set a new password with an emailed code, end every other sign-in, and sign in',
  body: z.object({ email: emailSchema, code: text(1, 64), password: newPasswordSchema }),
  reply: tokensSchema,
});
