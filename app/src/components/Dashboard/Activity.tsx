import { getDashboard, type Outcome } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { Chip, Loaded, Row, Section } from '../UI';
import { FigureCards } from './FigureCards';
import { OutcomeRows } from './OutcomeRows';
import { Trend } from './Trend';

export const RANGES = [7, 30] as const;

/** Totals, trend and outcomes for the last 7 or 30 days. */
export function Activity() {
  const { t } = useTranslation();
  const [days, setDays] = useState<number>(RANGES[0]);
  const query = useApiQuery(getDashboard, { query: { days } });
  const openCalls = useOpenCalls();
  const chips = (
    <Row gap="sm" role="radiogroup" aria-label={t('dashboard.range')}>
      {RANGES.map((range) => (
        <Chip
          key={range}
          label={t('dashboard.days', { days: range })}
          chosen={range === days}
          onPress={() => setDays(range)}
        />
      ))}
    </Row>
  );
  return (
    <Section title={t('dashboard.activity')} action={chips}>
      <Loaded query={query} shape={[112, 112, 240, 320]}>
        {(dashboard) => {
          const [from, to] = [dashboard.days[0]?.date, dashboard.days.at(-1)?.date];
          const openOutcome = (outcome?: Outcome) => openCalls({ outcome, from, to });
          return (
            <>
              <FigureCards dashboard={dashboard} onOpen={openOutcome} />
              <Section title={t('dashboard.trend')}>
                <Trend
                  days={dashboard.days}
                  onOpen={(date) => openCalls({ from: date, to: date })}
                />
              </Section>
              <Section title={t('dashboard.outcomes')}>
                <OutcomeRows totals={dashboard} onOpen={openOutcome} />
              </Section>
            </>
          );
        }}
      </Loaded>
    </Section>
  );
}
