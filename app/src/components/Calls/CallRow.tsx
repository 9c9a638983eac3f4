import { useNavigation } from '@react-navigation/native';
import { type Call, type Message, numberToRing } from '@receptionist/contract';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors } from '../../constants/theme';
import { useCallBack } from '../../hooks/useCallBack';
import { useFormat } from '../../hooks/useFormat';
import { clockDuration } from '../../utils/clockDuration';
import { Icon, Row, Text } from '../UI';
import { CalledBack } from './CalledBack';
import { CallerCard } from './CallerCard';
import { OutcomeTag, OutcomeTile } from './OutcomeMarks';

interface Props {
  call: Call;
  message?: Message;
}

// The tag tells the outcome too, so a narrow phone gives the tile's room to the words.
const TILE_FROM_WIDTH = 360;

export const CallRow = memo(function CallRow({ call, message }: Props) {
  const format = useFormat();
  const navigation = useNavigation();
  const callBack = useCallBack();
  const hasRoomForTile = useWindowDimensions().width >= TILE_FROM_WIDTH;
  const gist = call.summary ?? message?.body;
  return (
    <CallerCard
      leading={hasRoomForTile && <OutcomeTile outcome={call.outcome} />}
      name={format.caller(call)}
      onPress={() => navigation.navigate('CallDetail', { id: call.id })}
      onCall={numberToRing(call) ? () => void callBack(call, call.messageId) : undefined}
    >
      <Row wrap style={styles.facts}>
        <Text variant="caption" color="secondary">
          {format.time(call.startedAt)}
        </Text>
        <Row style={styles.duration}>
          <Icon name="timer-outline" size={12} color={colors.secondary} />
          <Text variant="caption" color="secondary">
            {clockDuration(call.durationSec)}
          </Text>
        </Row>
        <OutcomeTag outcome={call.outcome} />
      </Row>
      {gist ? (
        <Text variant="detail" color="secondary" numberOfLines={1}>
          {gist}
        </Text>
      ) : null}
      <CalledBack stamp={message?.calledBack} />
    </CallerCard>
  );
});

const styles = StyleSheet.create({
  facts: { columnGap: 6, rowGap: 2 },
  duration: { gap: 2 },
});
