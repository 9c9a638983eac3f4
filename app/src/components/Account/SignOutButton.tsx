import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaitingActions } from '../../hooks/useWaitingActions';
import { signOut } from '../../services/api';
import { Button, ConfirmDialog } from '../UI';

export function SignOutButton() {
  const { t } = useTranslation();
  const waiting = useWaitingActions();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="outlined"
        icon="log-out-outline"
        label={t('signOut.title')}
        onPress={() => (waiting > 0 ? setAsking(true) : void signOut())}
      />
      {isAsking && (
        <ConfirmDialog
          icon="cloud-offline-outline"
          title={t('signOut.question')}
          text={waiting > 0 ? t('signOut.waiting', { count: waiting }) : undefined}
          confirmLabel={t('signOut.anyway')}
          cancelLabel={t('signOut.stay')}
          destructive
          onConfirm={() => void signOut()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
