import { type Language, plainDate } from '@receptionist/contract';

export function formatCount(language: Language, count: number): string {
  return count.toLocaleString(language);
}

export function formatDate(language: Language, date: string): string {
  return new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' }).format(
    plainDate(date).valueOf(),
  );
}

export function formatDateRange(language: Language, first: string, last: string): string {
  const format = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeZone: 'UTC' });
  return format.formatRange(plainDate(first).valueOf(), plainDate(last).valueOf());
}
