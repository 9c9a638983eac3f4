import { useNavigation } from '@react-navigation/native';
import { getAnswering, pauseAnswering } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiAction } from '../../hooks/useApiAction';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useOnline';
import { describeFailure } from '../../services/failure';
import { Banner, Button, ConfirmDialog, OfflineNote } from '../UI';
import { Diversion } from './Diversion';

export function WhileLive() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isOnline = useOnline();
  const { reason, forwardTo } = useApiQuery(getAnswering).data ?? {};
  const [isAsking, setAsking] = useState(false);
  const pause = useApiAction(pauseAnswering, {
    refreshes: ['business'],
    onFailed: () => undefined,
  });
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
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          icon="pause-outline"
          title={t('goLive.pauseTitle')}
          text={forwardTo ? t('goLive.pauseText', { number: format.phone(forwardTo) }) : undefined}
          confirmLabel={t('goLive.pause')}
          busy={pause.isPending}
          problem={pause.error ? describeFailure(pause.error) : undefined}
          onConfirm={() => pause.mutate({})}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
