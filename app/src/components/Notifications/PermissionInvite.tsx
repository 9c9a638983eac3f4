import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { allowNotifications, pushPermission } from '../../services/push/registration';
import { ConfirmDialog } from '../UI';

const INVITED_KEY = 'push.invited';
const SHOW_THE_POINT = ['GoLive', 'CallDetail', 'MessageDetail', 'TicketDetail'];

/** Explains notifications once, when the member comes back from something that they would be about. */
export function PermissionInvite() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isShown, setShown] = useState(false);

  useEffect(() => {
    let hasSeenThePoint = false;
    return navigation.addListener('state', async () => {
      const top = navigation.getState()?.routes.at(-1)?.name ?? '';
      hasSeenThePoint ||= SHOW_THE_POINT.includes(top);
      if (top !== 'Tabs' || !hasSeenThePoint || pushPermission.get() !== 'unasked') return;
      if (await AsyncStorage.getItem(INVITED_KEY)) return;
      setShown(true);
      await AsyncStorage.setItem(INVITED_KEY, 'yes');
    });
  }, [navigation]);

  if (!isShown) return null;
  return (
    <ConfirmDialog
      icon="notifications-outline"
      title={t('notifications.inviteTitle')}
      text={t('notifications.inviteText')}
      confirmLabel={t('notifications.allow')}
      cancelLabel={t('notifications.notNow')}
      onConfirm={() => {
        setShown(false);
        void allowNotifications();
      }}
      onClose={() => setShown(false)}
    />
  );
}
