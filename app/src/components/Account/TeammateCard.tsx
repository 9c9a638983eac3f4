import { removeMember, type Teammate } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/Account';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useOnline } from '../../hooks/useOnline';
import { Card, ConfirmDialog, IconButton } from '../UI';
import { Person } from './Person';

export function TeammateCard({ teammate: { id, name, email, role } }: { teammate: Teammate }) {
  const { t } = useTranslation();
  const { member, isAdmin } = useAccount();
  const isOnline = useOnline();
  const removal = useConfirmedAction(removeMember, { params: { id } }, { refreshes: ['team'] });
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
            onPress={removal.ask}
          />
        )}
      </Person>
      {removal.dialog && (
        <ConfirmDialog
          icon="person-remove-outline"
          title={t('team.removeQuestion', { name })}
          text={t('team.removeText')}
          confirmLabel={t('team.remove')}
          destructive
          {...removal.dialog}
        />
      )}
    </Card>
  );
}
