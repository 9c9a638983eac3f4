import { useNavigation } from '@react-navigation/native';
import { createInvite, getSubscription } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useApiAction } from '../../hooks/useApiAction';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOnline } from '../../hooks/useOnline';
import { Banner, Button, OfflineNote, Text } from '../UI';
import { InviteDialog } from './InviteDialog';

/** The admin's way to add someone, or to more seats when the plan's are taken. */
export function InviteSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const plan = useApiQuery(getSubscription).data;
  const invite = useApiAction(createInvite);
  const seats = plan && t('team.seats', { used: plan.members, limit: plan.memberLimit });
  const isFull = plan && plan.members >= plan.memberLimit;
  return (
    <>
      {isFull ? (
        <Banner
          icon="people-outline"
          title={seats}
          text={t('team.full')}
          action={{ label: t('team.addSeats'), onPress: () => navigation.navigate('Billing') }}
        />
      ) : (
        <>
          <OfflineNote />
          <Button
            icon="person-add-outline"
            label={t('team.invite')}
            busy={invite.isPending}
            disabled={!isOnline}
            onPress={() => invite.mutate({})}
          />
          <Text variant="caption" color="secondary" centered>
            {seats}
          </Text>
        </>
      )}
      {invite.data && <InviteDialog invite={invite.data} onClose={invite.reset} />}
    </>
  );
}
