import { getServerInfo } from '@receptionist/contract';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useStore } from '../../hooks/useStore';
import { allowNotifications, pushPermission } from '../../services/push/registration';
import { Banner } from '../UI';

/** What stands between a notification and this device, and how to mend it. */
export function DeliveryBanner() {
  const { t } = useTranslation();
  const permission = useStore(pushPermission);
  const server = useApiQuery(getServerInfo).data;
  return (
    <>
      {permission === 'denied' && (
        <Banner
          tone="amber"
          icon="notifications-off-outline"
          title={t('notifications.deniedTitle')}
          text={t('notifications.deniedText')}
          action={{ label: t('notifications.openSettings'), onPress: () => void openSettings() }}
        />
      )}
      {permission === 'unasked' && (
        <Banner
          tone="accent"
          icon="notifications-outline"
          title={t('notifications.inviteTitle')}
          text={t('notifications.inviteText')}
          action={{ label: t('notifications.allow'), onPress: () => void allowNotifications() }}
        />
      )}
      {server?.hasGateway === false && <Banner text={t('notifications.noGateway')} />}
      {server?.hasGateway && permission === 'inApp' && <Banner text={t('notifications.inApp')} />}
    </>
  );
}
