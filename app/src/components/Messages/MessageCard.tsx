import type { Message, Stamp } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, tones } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Card, Column, Divider, Icon, type IconName, Row, Tag, Text } from '../UI';
import { MessageTile } from './MessageTile';

function Fact({ icon, text, isProgress }: { icon: IconName; text: string; isProgress?: boolean }) {
  return (
    <Row gap="sm" style={styles.fact}>
      <Icon name={icon} color={isProgress ? tones.green.text : colors.secondary} />
      <Text
        variant="detail"
        color={isProgress ? 'green' : 'secondary'}
        selectable
        style={styles.text}
      >
        {text}
      </Text>
    </Row>
  );
}

/** Who called, what the team has done about it, and what the caller said. */
export function MessageCard({ message }: { message: Message }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { callerName, callerE164, callbackE164, calledBack, done } = message;
  const stamped = (what: 'calledBackBy' | 'doneBy', { name, at }: Stamp) =>
    t('messages.stamp', { what: t(`messages.${what}`, { name }), when: format.dayAndTime(at) });
  return (
    <>
      <Row gap="lg">
        <MessageTile message={message} size={56} />
        <Column gap="none" grow>
          <Text variant="heading" selectable>
            {format.caller(message)}
          </Text>
          {callerName && callerE164 ? (
            <Text variant="detail" color="secondary" selectable>
              {format.phone(callerE164)}
            </Text>
          ) : null}
          <Text variant="detail" color="secondary">
            {format.dayAndTime(message.createdAt)}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" wrap>
        <Tag
          label={t(done ? 'messages.status.done' : 'messages.status.todo')}
          tone={done ? 'green' : 'neutral'}
        />
        {!message.isRead && <Tag label={t('messages.status.unread')} tone="accent" />}
        {message.isFlagged && <Tag label={t('messages.status.flagged')} tone="amber" />}
      </Row>
      <Card>
        {calledBack && (
          <Fact isProgress icon="call-outline" text={stamped('calledBackBy', calledBack)} />
        )}
        {done && <Fact isProgress icon="checkmark-circle-outline" text={stamped('doneBy', done)} />}
        {(calledBack ?? done) && <Divider />}
        <Text selectable>{message.body}</Text>
        {callbackE164 && callbackE164 !== callerE164 ? (
          <Fact
            icon="keypad-outline"
            text={t('messages.detail.ringOn', { number: format.phone(callbackE164) })}
          />
        ) : null}
        {!callbackE164 && !callerE164 && (
          <Fact icon="eye-off-outline" text={t('messages.detail.noNumber')} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
