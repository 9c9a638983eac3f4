import { type Ref, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, space, tones, textInput } from '../../constants/theme';
import { Field, type FieldProps, fieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

const KINDS = {
  plain: {},
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: { autoComplete: 'current-password', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} as const satisfies Record<string, TextInputProps>;

interface Props extends FieldProps, TextInputProps {
  kind?: keyof typeof KINDS;
  /** With an icon the field is underlined, as on the sign-in screens. */
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  kind = 'plain',
  icon,
  onFocus,
  onBlur,
  ...input
}: Props) {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          icon && styles.underlined,
          isFocused && styles.focused,
          !!error && styles.faulty,
        ]}
      >
        {icon && <Icon name={icon} color={colors.secondary} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          secureTextEntry={kind === 'password' && !isRevealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...KINDS[kind]}
          {...input}
        />
        {kind === 'password' && (
          <IconButton
            kind="bare"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

type FormFieldProps<Values extends FieldValues> = Props & {
  control: Control<Values>;
  name: Path<Values>;
};

/** A `TextField` bound to one value of a `useApiForm`. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  underlined: { borderWidth: 0, borderBottomWidth: 1.5, borderRadius: 0, paddingHorizontal: 0 },
  focused: { borderColor: colors.ink },
  faulty: { borderColor: tones.red.fill },
  input: textInput,
  multiline: { minHeight: 120, paddingVertical: space.md, textAlignVertical: 'top' },
});
