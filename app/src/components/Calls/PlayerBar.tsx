import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { useStore } from '../../hooks/useStore';
import { playbackSpeed, stepPlaybackSpeed } from '../../services/playbackSpeed';
import type { RecordingPlayer } from '../../services/recordingPlayer';
import { clockDuration } from '../../utils/clockDuration';
import { Button, Column, Icon, type IconName, Row, Text, Touchable } from '../UI';
import { SeekBar } from './SeekBar';

interface Props {
  player: RecordingPlayer;
  /** Stands for the recording's length until that is known. */
  callDurationSec: number;
}

export function PlayerBar({ player, callDurationSec }: Props) {
  const { t, i18n } = useTranslation();
  const { status, positionSec, durationSec = callDurationSec } = useStore(player.playback);
  const speed = t('player.times', { speed: useStore(playbackSpeed).toLocaleString(i18n.language) });
  const isOnline = useOnline();

  if (status === 'missing') return <NoRecording />;
  if (status === 'offline' && !isOnline) {
    return <Notice icon="cloud-offline-outline" text={t('player.offline')} />;
  }
  if (status === 'failed') {
    return (
      <Notice icon="alert-circle-outline" text={t('player.failed')} onRetry={() => player.play()} />
    );
  }

  const isOn = status === 'playing' || status === 'loading';
  const position = clockDuration(positionSec);
  const duration = clockDuration(Math.round(durationSec));
  return (
    <Row gap="sm">
      <Touchable
        aria-label={t(isOn ? 'player.pause' : 'player.play')}
        aria-busy={status === 'loading'}
        onPress={() => (isOn ? player.pause() : player.play())}
        style={styles.control}
      >
        {status === 'loading' ? (
          <ActivityIndicator color={colors.ink} aria-hidden />
        ) : (
          <Icon name={isOn ? 'pause' : 'play'} size={22} />
        )}
      </Touchable>
      <SeekBar
        label={t('player.position')}
        valueText={t('player.positionOf', { position, duration })}
        positionSec={positionSec}
        durationSec={Math.max(durationSec, 1)}
        onSeek={(seconds) => player.seek(seconds)}
      />
      <Column gap="none" aria-hidden style={styles.times}>
        <Text variant="caption" strong maxFontSizeMultiplier={1.3} style={styles.time}>
          {position}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3} style={styles.time}>
          {duration}
        </Text>
      </Column>
      <Touchable
        aria-label={t('player.speed', { speed })}
        onPress={() => void stepPlaybackSpeed()}
        style={styles.control}
      >
        <Text variant="label" maxFontSizeMultiplier={1.2}>
          {speed}
        </Text>
      </Touchable>
    </Row>
  );
}

export function NoRecording() {
  const { t } = useTranslation();
  return <Notice icon="mic-off-outline" text={t('player.missing')} />;
}

function Notice({ icon, text, onRetry }: { icon: IconName; text: string; onRetry?(): void }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.notice}>
      <Icon name={icon} color={colors.secondary} />
      <Text
        variant="detail"
        color={onRetry ? 'red' : 'secondary'}
        aria-live="polite"
        style={styles.noticeText}
      >
        {text}
      </Text>
      {onRetry && <Button compact kind="outlined" label={t('common.retry')} onPress={onRetry} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.quiet,
  },
  times: { alignItems: 'flex-end' },
  time: { fontVariant: ['tabular-nums'] },
  notice: { justifyContent: 'center', paddingVertical: space.xs },
  noticeText: { flexShrink: 1 },
});
