import type { TranscriptTurn } from '@receptionist/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { RecordingPlayer } from '../../services/recordingPlayer';
import { clockDuration } from '../../utils/clockDuration';
import { Bubble } from '../UI';

interface Props {
  turn: TranscriptTurn;
  isSpoken: boolean;
  /** With one, a tap plays from this turn. */
  player?: RecordingPlayer;
}

export const TurnBubble = memo(function TurnBubble({ turn, isSpoken, player }: Props) {
  const { t } = useTranslation();
  function playFromHere(): void {
    player?.seek(turn.offsetSec);
    player?.play();
  }
  return (
    <View testID={isSpoken ? 'spoken-turn' : 'turn'} style={styles.turn}>
      <Bubble
        side={turn.speaker === 'agent' ? 'right' : 'left'}
        text={turn.text}
        caption={`${t(`call.speakers.${turn.speaker}`)} · ${clockDuration(turn.offsetSec)}`}
        highlighted={isSpoken}
        onPress={player && playFromHere}
      />
    </View>
  );
});

const styles = StyleSheet.create({ turn: { paddingBottom: space.md } });
