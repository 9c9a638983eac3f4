import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../constants/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Button } from './Button';
import { ErrorText } from './Field';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Tile } from './Tile';

interface Props {
  title: string;
  text?: string;
  icon?: IconName;
  /** Also called by the back button and by a tap outside. */
  onClose(): void;
}

/** Shown for as long as it is rendered. */
export function Dialog({ title, text, icon, onClose, children }: PropsWithChildren<Props>) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.card, { marginTop: top + space.lg, marginBottom: bottom + space.lg }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Column gap="sm" style={styles.heading}>
              {icon && <Tile icon={icon} size={56} round />}
              <Text variant="heading" centered>
                {title}
              </Text>
              {text ? (
                <Text color="secondary" centered>
                  {text}
                </Text>
              ) : null}
            </Column>
            {children}
          </ScrollView>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

interface ConfirmProps extends Props {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Why it failed. A toast would be hidden behind the dialog. */
  problem?: string;
  onConfirm(): void;
}

export function ConfirmDialog(props: PropsWithChildren<ConfirmProps>) {
  const { t } = useTranslation();
  const {
    confirmLabel,
    cancelLabel = t('common.cancel'),
    destructive,
    busy,
    disabled,
    problem,
    onConfirm,
    children,
    ...dialog
  } = props;
  return (
    <Dialog {...dialog}>
      {children}
      <ErrorText>{problem}</ErrorText>
      <Column gap="xs">
        <Button
          label={confirmLabel}
          kind={destructive ? 'destructive' : 'main'}
          busy={busy}
          disabled={disabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} kind="text" onPress={dialog.onClose} />
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    borderRadius: radius.dialog,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  content: { padding: space.xl, gap: space.lg },
  heading: { alignItems: 'center' },
});
