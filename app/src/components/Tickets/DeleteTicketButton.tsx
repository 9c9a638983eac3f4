import { useNavigation } from '@react-navigation/native';
import { deleteTicket } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiAction } from '../../hooks/useApiAction';
import { useOnline } from '../../hooks/useOnline';
import { describeFailure } from '../../services/failure';
import { refreshAfter } from '../../services/queryClient';
import { ConfirmDialog, IconButton } from '../UI';

export function DeleteTicketButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const remove = useApiAction(deleteTicket, {
    // Refreshing first would show this screen as "no longer exists".
    onDone() {
      setAsking(false);
      navigation.goBack();
      void refreshAfter('ticket');
    },
    onFailed: () => undefined,
  });
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('tickets.delete')}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          destructive
          icon="trash-outline"
          title={t('tickets.deleteTitle')}
          text={t('tickets.deleteText')}
          confirmLabel={t('common.delete')}
          busy={remove.isPending}
          problem={remove.error ? describeFailure(remove.error) : undefined}
          onConfirm={() => remove.mutate({ params: { id } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
