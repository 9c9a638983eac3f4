import { z } from 'zod';
import { endpoint } from '../common/endpoint';
import { text } from '../common/fields';

/** The day on which a deleted business's billing details follow the rest. */
export const BILLING_KEPT_DAYS = 28;

function asTyped(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’`]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Ignores what a phone's keyboard changes by itself: case, spacing, and curly quotes and dashes. */
export function isSameName(typed: string, name: string): boolean {
  return asTyped(typed) === asTyped(name);
}

export const deleteBusiness = endpoint({
  method: 'DELETE',
  path: '/business',
  access: 'admin',
  summary: "Delete the business, all its data and its members' sign-ins. `name` confirms it",
  body: z.object({ name: text(1, 200) }),
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  access: 'user',
  summary: "Delete one's own sign-in. An admin deletes the business instead",
});
