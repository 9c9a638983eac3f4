import type { CSSProperties } from 'react';
import { View } from 'react-native';
import { colors, fonts, TOUCH_TARGET } from '../../constants/theme';
import type { DateFieldProps } from './DateField';
import { Field, fieldStyles } from './Field';

export function DateField({ value, latest, onChange, ...field }: DateFieldProps) {
  return (
    <Field {...field}>
      <View style={fieldStyles.box}>
        <input
          type="date"
          aria-label={field.label}
          value={value}
          max={latest}
          onChange={({ target }) => onChange(target.value)}
          style={input}
        />
      </View>
    </Field>
  );
}

const input: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH_TARGET,
  border: 0,
  background: 'none',
  color: colors.ink,
  fontFamily: fonts.regular,
  fontSize: 16,
};
