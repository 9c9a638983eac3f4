import { type Message, numberToRing } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCallBack } from '../../hooks/useCallBack';
import { Button, Row } from '../UI';
import { useToggles } from './useToggles';

/** The black button is the next step: call back, then mark done. */
export function MessageFooter({ message }: { message: Message }) {
  const { t } = useTranslation();
  const callBack = useCallBack();
  const { done } = useToggles(message, { offersUndo: false });
  const canRing = numberToRing(message) !== null;
  const isCallNext = canRing && !message.calledBack && !message.isDone;
  return (
    <Row wrap gap="sm">
      {canRing && (
        <Button
          kind={isCallNext ? 'main' : 'outlined'}
          icon="call-outline"
          label={t('common.callback')}
          onPress={() => void callBack(message, message.id)}
          style={styles.button}
        />
      )}
      <Button
        kind={isCallNext || message.isDone ? 'outlined' : 'main'}
        icon={done.icon}
        label={done.label}
        onPress={done.run}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 10 },
});
