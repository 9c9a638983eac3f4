import { getTranscript, type TranscriptTurn } from '@receptionist/contract';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { radius, space, surfaces } from '../../constants/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useSpokenTurn } from '../../hooks/useSpokenTurn';
import type { RecordingPlayer } from '../../services/recordingPlayer';
import { Button, NoDataYet, Text } from '../UI';
import { TurnBubble } from './TurnBubble';

interface Props {
  callId: string;
  player?: RecordingPlayer;
  /** Scrolls with the turns, above them. */
  header: ReactElement;
}

const NO_TURNS: TranscriptTurn[] = [];
const SHAPE = [56, 56, 56];

/** A call's turns. They follow the audio until the reader scrolls, and again after a play or seek. */
export function Transcript({ callId, player, header }: Props) {
  const { t } = useTranslation();
  const query = useApiQuery(getTranscript, { params: { id: callId } });
  const turns = query.data?.items ?? NO_TURNS;
  const spoken = useSpokenTurn(turns, player);
  const list = useRef<FlatList<TranscriptTurn>>(null);
  const [leftAtCue, setLeftAtCue] = useState<number>();
  const [headerHeight, setHeaderHeight] = useState(0);
  // A list reaches a far row only by laying out every row before it, so a far seek starts the list there.
  const [first, setFirst] = useState(0);
  const shown = useMemo(() => turns.slice(first), [turns, first]);

  const follows = leftAtCue !== spoken.cue;
  useEffect(() => {
    if (!follows || spoken.index < 0) return;
    if (spoken.index < first) setFirst(spoken.index);
    else list.current?.scrollToIndex({ index: spoken.index - first, viewPosition: 0.3 });
  }, [follows, spoken.index, spoken.cue, first]);

  const leave = () => setLeftAtCue(spoken.cue);
  function showStart(): void {
    leave();
    setFirst(0);
  }

  return (
    <>
      <FlatList
        key={first}
        ref={list}
        testID="transcript"
        data={shown}
        extraData={spoken.index}
        // A browser reports a row's place only when it is mounted or resized, not when it is pushed down.
        keyExtractor={({ seq }) => `${seq}:${Platform.OS === 'web' ? headerHeight : 0}`}
        renderItem={({ item, index }) => (
          <TurnBubble turn={item} isSpoken={first + index === spoken.index} player={player} />
        )}
        windowSize={11}
        onScrollToIndexFailed={() => setFirst(spoken.index)}
        {...Platform.select({
          web: { onWheel: leave, onTouchMove: leave, tabIndex: 0 },
          default: { onScrollBeginDrag: leave },
        })}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            {first === 0 ? (
              header
            ) : (
              <Button
                compact
                kind="outlined"
                icon="arrow-up"
                label={t('call.toStart')}
                onPress={showStart}
              />
            )}
          </View>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          query.data ? (
            <Text color="secondary">{t('call.noTranscript')}</Text>
          ) : (
            <NoDataYet query={query} shape={SHAPE} />
          )
        }
        contentContainerStyle={styles.content}
      />
      {spoken.isPlaying && !follows && spoken.index >= 0 && (
        <Button
          compact
          kind="outlined"
          icon="locate-outline"
          label={t('call.follow')}
          onPress={() => setLeftAtCue(undefined)}
          style={styles.follow}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { paddingBottom: space.md },
  follow: {
    ...surfaces.floating,
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    borderRadius: radius.pill,
  },
});
