import { addDays, type UsagePeriod } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

type Dates = Pick<UsagePeriod, 'periodStart' | 'periodEnd'>;

/** "1 Apr – 30 Apr 2027": a period's first and last day, since `periodEnd` lies outside it. */
export function usePeriodName(): (period: Dates) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ periodStart, periodEnd }) => {
    const lastDay = addDays(periodEnd, -1);
    return t('usage.period', {
      from: format.shortDate(periodStart),
      to: format.shortDate(lastDay),
      year: lastDay.slice(0, 4),
    });
  };
}
