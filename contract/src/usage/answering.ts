import { z } from 'zod';
import { endpoint } from '../common/endpoint';

const reasonSchema = z.enum(['draft', 'paused', 'canceled', 'overage_limit']);
export type NotAnsweringReason = z.infer<typeof reasonSchema>;

const answeringSchema = z.object({
  answering: z.boolean(),
  reason: reasonSchema.nullable(),
  /** Where calls go while the agent is not answering. */
  forwardTo: z.string().nullable(),
});
export type Answering = z.infer<typeof answeringSchema>;

export const getAnswering = endpoint({
  method: 'GET',
  path: '/business/answering',
  access: 'member',
  summary: 'Whether the agent is answering, and why not',
  reply: answeringSchema,
  staleOn: ['business', 'billing', 'usage'],
});
