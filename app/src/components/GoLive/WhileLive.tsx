import { useNavigation } from '@react-navigation/native';
import { getAnswering, pauseAnswering } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useOnline';
import { Banner, Button, ConfirmDialog, OfflineNote } from '../UI';
import { Diversion } from './Diversion';

export function WhileLive() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isOnline = useOnline();
  const { reason, forwardTo } = useApiQuery(getAnswering).data ?? {};
  const pause = useConfirmedAction(pauseAnswering, {}, { refreshes: ['business'] });
  return (
    <>
      {reason === 'canceled' || reason === 'overage_limit' ? (
        <Banner
          tone="red"
          title={t(`goLive.stopped.${reason}`)}
          action={{ label: t('goLive.openBilling'), onPress: () => navigation.navigate('Billing') }}
        />
      ) : (
        <Banner tone="green" icon="checkmark-circle-outline" title={t('goLive.isLive')} />
      )}
      <Diversion />
      <OfflineNote />
      <Button
        kind="outlined"
        icon="pause-outline"
        label={t('goLive.pause')}
        disabled={!isOnline}
        onPress={pause.ask}
      />
      {pause.dialog && (
        <ConfirmDialog
          icon="pause-outline"
          title={t('goLive.pauseTitle')}
          text={forwardTo ? t('goLive.pauseText', { number: format.phone(forwardTo) }) : undefined}
          confirmLabel={t('goLive.pause')}
          {...pause.dialog}
        />
      )}
    </>
  );
}
