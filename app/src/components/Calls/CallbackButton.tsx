import { type Call, numberToRing } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useCallBack } from '../../hooks/useCallBack';
import { useMessage } from '../../hooks/useMessage';
import { Button, Column } from '../UI';
import { CalledBack } from './CalledBack';

/** Nothing when there is no number to ring. */
export function CallbackButton({ call }: { call: Call }) {
  const { t } = useTranslation();
  const callBack = useCallBack();
  if (!numberToRing(call)) return null;
  return (
    <Column gap="xs">
      <Button
        icon="call"
        label={t('common.callback')}
        onPress={() => void callBack(call, call.messageId)}
      />
      {call.messageId && <LatestCallback messageId={call.messageId} />}
    </Column>
  );
}

function LatestCallback({ messageId }: { messageId: string }) {
  const stamp = useMessage(messageId).data?.calledBack;
  return stamp ? (
    <Column style={{ alignItems: 'center' }}>
      <CalledBack stamp={stamp} />
    </Column>
  ) : null;
}
