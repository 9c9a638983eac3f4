import { removeMember, type Teammate } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/Account';
import { useApiAction } from '../../hooks/useApiAction';
import { useOnline } from '../../hooks/useOnline';
import { describeFailure } from '../../services/failure';
import { Card, ConfirmDialog, IconButton } from '../UI';
import { Person } from './Person';

export function TeammateCard({ teammate: { id, name, email, role } }: { teammate: Teammate }) {
  const { t } = useTranslation();
  const { member, isAdmin } = useAccount();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const [problem, setProblem] = useState<string>();
  const removal = useApiAction(removeMember, {
    refreshes: ['team'],
    onFailed: (error) => setProblem(describeFailure(error)),
  });
  return (
    <Card>
      <Person
        name={id === member.id ? t('team.you', { name }) : name}
        details={[t(`team.roles.${role}`), email]}
      >
        {isAdmin && role === 'staff' && (
          <IconButton
            icon="person-remove-outline"
            label={t('team.removeName', { name })}
            disabled={!isOnline}
            onPress={() => setAsking(true)}
          />
        )}
      </Person>
      {isAsking && (
        <ConfirmDialog
          icon="person-remove-outline"
          title={t('team.removeQuestion', { name })}
          text={t('team.removeText')}
          confirmLabel={t('team.remove')}
          destructive
          busy={removal.isPending}
          problem={problem}
          onConfirm={() => removal.mutate({ params: { id } })}
          onClose={() => {
            setAsking(false);
            setProblem(undefined);
          }}
        />
      )}
    </Card>
  );
}
