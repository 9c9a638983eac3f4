import { updateMe } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { DeliveryBanner } from '../../components/Notifications/DeliveryBanner';
import { Column, OfflineNote, StackPage, SwitchRow, Text } from '../../components/UI';
import { useAccount } from '../../contexts/Account';
import { useApiAction } from '../../hooks/useApiAction';
import { useOnline } from '../../hooks/useOnline';

const ICONS = {
  notifyCalls: 'call-outline',
  notifyMessages: 'mail-outline',
  notifyTickets: 'help-buoy-outline',
} as const;

function NotifySwitch({ name }: { name: keyof typeof ICONS }) {
  const { t } = useTranslation();
  const { member } = useAccount();
  const isOnline = useOnline();
  const save = useApiAction(updateMe, { refreshes: ['team'] });
  return (
    <SwitchRow
      icon={ICONS[name]}
      label={t(`notifications.${name}.label`)}
      detail={t(`notifications.${name}.detail`)}
      on={save.isPending ? Boolean(save.variables.body?.[name]) : member[name]}
      disabled={!isOnline}
      onChange={(on) => save.isPending || save.mutate({ body: { [name]: on } })}
    />
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  return (
    <StackPage title={t('notifications.title')}>
      <DeliveryBanner />
      <OfflineNote />
      <Column gap="none">
        <NotifySwitch name="notifyCalls" />
        <NotifySwitch name="notifyMessages" />
        <NotifySwitch name="notifyTickets" />
      </Column>
      <Text variant="detail" color="secondary">
        {t(isAdmin ? 'notifications.adminNote' : 'notifications.staffNote')}
      </Text>
    </StackPage>
  );
}
