import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../constants/theme';
import { lightHaptic } from '../../services/haptics';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** Leaves out the hairline below. */
  last?: boolean;
}

function RowContent({ label, detail, icon, destructive }: RowProps) {
  return (
    <>
      {icon && <Icon name={icon} size={24} color={destructive ? tones.red.text : colors.ink} />}
      <Column gap="none" grow>
        <Text variant="row" color={destructive ? 'red' : 'ink'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

/** A row that leads somewhere, or with no `onPress` one that only shows something. Children go at the right. */
export function SettingsRow({
  onPress,
  children,
  ...row
}: PropsWithChildren<RowProps & { onPress?(): void }>) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress, disabled: row.disabled })}
      style={[styles.row, !row.last && styles.divided]}
    >
      <RowContent {...row} />
      {children}
      {onPress && <Icon name="chevron-forward" color={colors.secondary} />}
    </Container>
  );
}

/** The whole row is the switch, so that it is easy to hit and is read as one control. */
export function SwitchRow({
  on,
  onChange,
  ...row
}: RowProps & { on: boolean; onChange(on: boolean): void }) {
  function toggle(): void {
    lightHaptic();
    onChange(!on);
  }
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      disabled={row.disabled}
      onPress={toggle}
      style={[styles.row, !row.last && styles.divided]}
    >
      <RowContent {...row} />
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.md,
  },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  track: { width: 50, padding: 2, borderRadius: radius.pill, backgroundColor: colors.control },
  trackOn: { backgroundColor: colors.ink, alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.page },
});
