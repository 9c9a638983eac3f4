import { outcomes } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, TOUCH_TARGET } from '../../constants/theme';
import type { ChosenFilters } from '../../hooks/useCallFilters';
import { useFormat } from '../../hooks/useFormat';
import { Chip, ChipRow, Icon, Row, Text, Touchable } from '../UI';
import { useDateRangeLabel } from './DateFilter';

interface Props {
  filters: ChosenFilters;
  onChange(change: ChosenFilters): void;
}

/** The outcome chips, and below them any date or caller that narrows the list. */
export function CallFilterChips({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const dates = useDateRangeLabel(filters);
  const hasDates = Boolean(filters.from ?? filters.to);
  return (
    <View>
      <ChipRow>
        {[undefined, ...outcomes].map((outcome) => (
          <Chip
            key={outcome ?? 'all'}
            label={outcome ? t(`outcomes.${outcome}`) : t('calls.all')}
            chosen={filters.outcome === outcome}
            onPress={() => onChange({ outcome })}
          />
        ))}
      </ChipRow>
      <Row wrap gap="sm" style={styles.applied}>
        {hasDates && (
          <AppliedFilter
            label={dates}
            onRemove={() => onChange({ from: undefined, to: undefined })}
          />
        )}
        {filters.caller ? (
          <AppliedFilter
            label={format.phone(filters.caller)}
            onRemove={() => onChange({ caller: undefined })}
          />
        ) : null}
      </Row>
    </View>
  );
}

function AppliedFilter({ label, onRemove }: { label: string; onRemove(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('calls.removeFilter', { label })}
      onPress={onRemove}
      style={styles.target}
    >
      <Row gap="xs" style={styles.pill}>
        <Text variant="label" color="accent" style={styles.label}>
          {label}
        </Text>
        <Icon name="close" size={16} color={tones.accent.text} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  applied: { rowGap: 0 },
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: tones.accent.tint,
  },
  label: { flexShrink: 1 },
});
