import { deleteMe } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiAction } from '../../hooks/useApiAction';
import { useOnline } from '../../hooks/useOnline';
import { describeFailure } from '../../services/failure';
import { endSession } from '../../services/session';
import { showToast } from '../../services/toast';
import { Button, ConfirmDialog } from '../UI';

/** For staff, and for someone who has no business yet. */
export function DeleteSignInButton({ kind }: { kind: 'destructive' | 'text' }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const [problem, setProblem] = useState<string>();
  const deletion = useApiAction(deleteMe, {
    onDone: () => endSession().then(() => showToast(t('deleteAccount.signIn.done'))),
    onFailed: (error) => setProblem(describeFailure(error)),
  });
  return (
    <>
      <Button
        kind={kind}
        compact={kind === 'text'}
        label={t('deleteAccount.signIn.action')}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('deleteAccount.signIn.question')}
          text={t('deleteAccount.final')}
          confirmLabel={t('common.delete')}
          destructive
          busy={deletion.isPending}
          problem={problem}
          onConfirm={() => deletion.mutate({})}
          onClose={() => {
            setAsking(false);
            setProblem(undefined);
          }}
        />
      )}
    </>
  );
}
