import { useNavigation } from '@react-navigation/native';
import { deleteTicket } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useOnline } from '../../hooks/useOnline';
import { refreshAfter } from '../../services/queryClient';
import { ConfirmDialog, IconButton } from '../UI';

export function DeleteTicketButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  // Refreshing first would show this screen as "no longer exists".
  function onDone(): void {
    navigation.goBack();
    void refreshAfter('ticket');
  }
  const remove = useConfirmedAction(deleteTicket, { params: { id } }, { onDone });
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('tickets.delete')}
        disabled={!isOnline}
        onPress={remove.ask}
      />
      {remove.dialog && (
        <ConfirmDialog
          destructive
          icon="trash-outline"
          title={t('tickets.deleteTitle')}
          text={t('tickets.deleteText')}
          confirmLabel={t('common.delete')}
          {...remove.dialog}
        />
      )}
    </>
  );
}
