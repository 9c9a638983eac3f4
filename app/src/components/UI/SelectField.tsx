import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, fonts } from '../../constants/theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Field, type FieldProps, fieldStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  disabled?: boolean;
  onChange(value: Value): void;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  disabled,
  onChange,
  ...field
}: Props<Value>) {
  const { t } = useTranslation();
  const [spun, setSpun] = useState<Value>();

  // The web's picker reports strings, so the choice is read by its position.
  const picker = (shown: Value, choose: (value: Value) => void) => (
    <Picker
      // Android's picker does not read `aria-label`.
      accessibilityLabel={field.label}
      aria-label={field.label}
      enabled={!disabled}
      selectedValue={shown}
      onValueChange={(_reported, index) => choose(options[index]?.value ?? shown)}
      itemStyle={styles.item}
      style={Platform.OS !== 'ios' && styles.inline}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    return (
      <Field {...field}>
        <View style={fieldStyles.box}>{picker(value, onChange)}</View>
      </Field>
    );
  }

  // On iOS the picker is a tall wheel, so it opens from a row and applies on confirmation.
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={chosen}
        disabled={disabled}
        onPress={() => setSpun(value)}
        style={fieldStyles.box}
      >
        <Text style={styles.chosen}>{chosen}</Text>
        <Icon name="chevron-down" color={colors.secondary} />
      </Touchable>
      {spun !== undefined && (
        <Dialog title={field.label} onClose={() => setSpun(undefined)}>
          {picker(spun, setSpun)}
          <Button
            label={t('common.choose')}
            onPress={() => {
              setSpun(undefined);
              onChange(spun);
            }}
          />
        </Dialog>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  inline: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    borderWidth: 0,
    backgroundColor: 'transparent',
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  item: { color: colors.ink, fontFamily: fonts.regular, fontSize: 17 },
  chosen: { flex: 1 },
});
