import { addDays, type CallFilters, dateSchema } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Chip, ConfirmDialog, DateField, Row } from '../UI';

type DateRange = Pick<CallFilters, 'from' | 'to'>;

function presetsOn(today: string) {
  const yesterday = addDays(today, -1);
  return [
    { name: 'any', from: undefined, to: undefined },
    { name: 'today', from: today, to: today },
    { name: 'yesterday', from: yesterday, to: yesterday },
    { name: 'last7', from: addDays(today, -6), to: today },
    { name: 'last30', from: addDays(today, -29), to: today },
  ] as const;
}

const isSame = (a: DateRange, b: DateRange) => a.from === b.from && a.to === b.to;

/** "Last 7 days", "4 Jan" or "4 Jan – 9 Jan". */
export function useDateRangeLabel(range: DateRange): string {
  const { t } = useTranslation();
  const format = useFormat();
  const preset = presetsOn(format.today()).find((each) => isSame(each, range));
  if (preset) return t(`calls.dates.${preset.name}`);
  const show = (date = '') =>
    date.startsWith(format.today().slice(0, 4)) ? format.shortDate(date) : format.fullDate(date);
  const { from, to } = range;
  if (!to) return t('calls.dates.since', { date: show(from) });
  if (!from) return t('calls.dates.until', { date: show(to) });
  return from === to ? show(from) : `${show(from)} – ${show(to)}`;
}

interface Props {
  range: DateRange;
  onChoose(range: DateRange): void;
  onClose(): void;
}

export function DateFilterDialog({ range, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const today = useFormat().today();
  const [to, setTo] = useState(range.to ?? today);
  const [from, setFrom] = useState(range.from ?? addDays(to, -6));
  const errorOf = (date: string) =>
    dateSchema.safeParse(date).success ? undefined : t('calls.dates.incomplete');
  const fromError = errorOf(from);
  const toError = errorOf(to) ?? (from > to ? t('calls.dates.backwards') : undefined);

  function choose(chosen: DateRange): void {
    onClose();
    onChoose({ from: chosen.from, to: chosen.to });
  }

  return (
    <ConfirmDialog
      title={t('calls.dates.title')}
      confirmLabel={t('calls.dates.apply')}
      disabled={Boolean(fromError ?? toError)}
      onConfirm={() => choose({ from, to })}
      onClose={onClose}
    >
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        {presetsOn(today).map((preset) => (
          <Chip
            key={preset.name}
            label={t(`calls.dates.${preset.name}`)}
            chosen={isSame(preset, range)}
            onPress={() => choose(preset)}
          />
        ))}
      </Row>
      <DateField
        label={t('calls.dates.from')}
        value={from}
        latest={today}
        error={fromError}
        onChange={setFrom}
      />
      <DateField
        label={t('calls.dates.to')}
        value={to}
        latest={today}
        error={toError}
        onChange={setTo}
      />
    </ConfirmDialog>
  );
}
