import { formatMoney } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';

/** Writes whole cents in the member's language. A translation can do the same with `{{cents, money}}`. */
export function useMoney(): (cents: number) => string {
  const { language } = useTranslation().i18n;
  return (cents) => formatMoney(cents, language);
}
