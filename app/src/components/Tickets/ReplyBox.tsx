import { replyToTicket, type Ticket } from '@receptionist/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, space, surfaces, TOUCH_TARGET, typography } from '../../constants/theme';
import { useApiForm } from '../../hooks/useApiForm';
import { useOnline } from '../../hooks/useOnline';
import { Column, DiscardGuard, ErrorText, IconButton, OfflineNote, Row, Text } from '../UI';

export function ReplyBox({ ticket: { id, status } }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const reply = useApiForm(replyToTicket, {
    defaults: { body: '' },
    toInput: (body) => ({ params: { id }, body }),
    refreshes: ['ticket'],
    onDone: (): void => reply.form.reset({ body: '' }),
  });
  const { field, fieldState } = useController({ control: reply.control, name: 'body' });
  return (
    <Column gap="sm">
      <OfflineNote />
      <ErrorText>{fieldState.error?.message ?? reply.problem}</ErrorText>
      {status === 'resolved' && (
        <Text variant="caption" color="secondary" centered>
          {t('tickets.reopens')}
        </Text>
      )}
      <Row gap="sm" style={styles.box}>
        <TextInput
          multiline
          aria-label={t('tickets.reply')}
          placeholder={t('tickets.reply')}
          placeholderTextColor={colors.secondary}
          value={field.value}
          // Refusing changes, unlike `readOnly`, leaves the keyboard open while it is sent.
          onChangeText={(text) => reply.isSaving || field.onChange(text)}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          kind="filled"
          label={t('tickets.send')}
          disabled={!isOnline || reply.isSaving || field.value.trim() === ''}
          onPress={reply.submit}
        />
      </Row>
      <DiscardGuard when={field.value.trim() !== ''} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    ...surfaces.card,
    alignItems: 'flex-end',
    borderRadius: radius.dialog,
    padding: space.xs,
    paddingLeft: space.lg,
  },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 120,
    paddingVertical: space.sm,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
