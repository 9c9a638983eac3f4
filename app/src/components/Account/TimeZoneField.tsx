import { cityOf } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { Field, fieldStyles, Icon, Text, Touchable } from '../UI';
import { TimeZoneChooser } from './TimeZoneChooser';

interface Props {
  value: string;
  region: string | null | undefined;
  error?: string;
  onChange(timeZone: string): void;
}

export function TimeZoneField({ value, region, error, onChange }: Props) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const label = t('businessDetails.timeZone');
  return (
    <Field label={label} hint={t('businessDetails.timeZoneHint')} error={error}>
      <Touchable
        aria-label={`${label}: ${cityOf(value)}`}
        onPress={() => setChoosing(true)}
        style={fieldStyles.box}
      >
        <Text style={styles.city}>{cityOf(value)}</Text>
        <Icon name="chevron-down" color={colors.secondary} />
      </Touchable>
      {isChoosing && (
        <TimeZoneChooser
          chosen={value}
          region={region}
          onChoose={(timeZone) => {
            setChoosing(false);
            onChange(timeZone);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ city: { flex: 1 } });
