import { z } from 'zod';
import { asIssue, problem } from './problems';

export const languages = ['en', 'es', 'fr', 'de', 'it', 'pt', 'nl'] as const;
export const languageSchema = z.enum(languages);
export type Language = z.infer<typeof languageSchema>;

/** Trimmed text. NUL is refused here because only PostgreSQL would refuse it later. */
export function text(min: number, max: number) {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine(
      (value) => !value.includes('\0'),
      asIssue(problem('bad_character', 'Remove the NUL character.')),
    );
}

export const idSchema = z.guid().toLowerCase();
export const idParams = z.object({ id: idSchema });
export const businessParams = z.object({ businessId: idSchema });

export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Use an ISO 8601 time with an offset, such as 2027-04-01T09:30:00Z.',
});
export const dateSchema = z.iso.date({ error: 'Use a date such as 2027-04-01.' });

export const pageQuery = z.object({
  cursor: text(0, 500).optional(),
  limit: z.coerce.number<number | string>().int().min(1).max(100).default(30),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item) });
}

/** An address that needs no token and stops working at `expiresAt`. */
export const mediaLinkSchema = z.object({ url: z.string(), expiresAt: z.string() });
export type MediaLink = z.infer<typeof mediaLinkSchema>;
