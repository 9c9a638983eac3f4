import { CURRENCY, type Language, plainDate } from '@receptionist/contract';

export function formatMoney(language: Language, cents: number): string {
  const style = { style: 'currency', currency: CURRENCY, currencyDisplay: 'narrowSymbol' } as const;
  return (cents / 100).toLocaleString(language, style);
}

export function formatCount(language: Language, count: number): string {
  return count.toLocaleString(language);
}

export function formatDate(language: Language, date: string): string {
  return plainDate(date)
    .toDate()
    .toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' });
}
