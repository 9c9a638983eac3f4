import { replyToTicket, type Ticket } from '@receptionist/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../hooks/useApiForm';
import { useOnline } from '../../hooks/useOnline';
import { Column, Composer, ErrorText, OfflineNote, Text } from '../UI';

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
      <Composer
        multiline
        label={t('tickets.reply')}
        sendLabel={t('tickets.send')}
        value={field.value}
        // Refusing changes, unlike `readOnly`, leaves the keyboard open while it is sent.
        onChangeText={(text) => reply.isSaving || field.onChange(text)}
        disabled={!isOnline || reply.isSaving}
        onSend={reply.submit}
      />
    </Column>
  );
}
