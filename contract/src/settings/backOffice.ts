import { z } from 'zod';
import { businessSchema } from '../accounts/business';
import { endpoint } from '../common/endpoint';
import { businessParams, pageOf, pageQuery, text } from '../common/fields';

export const listBusinesses = endpoint({
  method: 'GET',
  path: '/backoffice/businesses',
  access: 'operator',
  summary: 'Every business, newest first',
  query: pageQuery,
  reply: pageOf(businessSchema),
});

export const assignReceptionistNumber = endpoint({
  method: 'PUT',
  path: '/backoffice/businesses/:businessId/number',
  access: 'operator',
  summary: 'Give a business the number that it diverts calls to, or take it back with null',
  params: businessParams,
  body: z.object({ receptionistE164: text(1, 64).nullable() }),
  reply: businessSchema,
});

export const markMobileVerified = endpoint({
  method: 'POST',
  path: '/backoffice/businesses/:businessId/mobile/verify',
  access: 'operator',
  summary: "Mark a business's mobile as verified, without a code",
  params: businessParams,
  reply: businessSchema,
});
