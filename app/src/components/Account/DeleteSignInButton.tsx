import { deleteMe } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useOnline } from '../../hooks/useOnline';
import { endSession } from '../../services/session';
import { showToast } from '../../services/toast';
import { Button, ConfirmDialog } from '../UI';

/** For staff, and for someone who has no business yet. */
export function DeleteSignInButton({ kind }: { kind: 'destructive' | 'text' }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const onDone = () => endSession().then(() => showToast(t('deleteAccount.signIn.done')));
  const deletion = useConfirmedAction(deleteMe, {}, { onDone });
  return (
    <>
      <Button
        kind={kind}
        compact={kind === 'text'}
        label={t('deleteAccount.signIn.action')}
        disabled={!isOnline}
        onPress={deletion.ask}
      />
      {deletion.dialog && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('deleteAccount.signIn.question')}
          text={t('deleteAccount.final')}
          confirmLabel={t('common.delete')}
          destructive
          {...deletion.dialog}
        />
      )}
    </>
  );
}
