import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function ErrorText({ children }: { children?: string }) {
  return children ? (
    <Text variant="detail" color="red" role="alert" aria-live="polite">
      {children}
    </Text>
  ) : null;
}

/** A label above a control, with its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <ErrorText>{error}</ErrorText>
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
});
