import type { Forecast } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../UI';

interface Props {
  forecast: Forecast | null;
  centered?: boolean;
}

export function ForecastLine({ forecast, centered }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!forecast?.minutes) return null;
  const { minutes: count, runsOutOn } = forecast;
  return (
    <Text variant="label" color={runsOutOn ? 'amber' : 'ink'} centered={centered}>
      {runsOutOn
        ? t('usage.paceRunsOut', { count, date: format.date(runsOutOn) })
        : t('usage.pace', { count })}
    </Text>
  );
}
