import { HELP_QUESTION_LENGTH } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, fonts, radius, space, surfaces, TOUCH_TARGET } from '../../constants/theme';
import { DiscardGuard, IconButton, Row } from '../UI';

interface Props {
  disabled: boolean;
  /** The question stays in the box until `onAnswered` is called, so a failure loses nothing. */
  onAsk(text: string, onAnswered: () => void): void;
}

export function QuestionBox({ disabled, onAsk }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const canSend = !disabled && text.trim() !== '';
  function send(): void {
    if (canSend) onAsk(text, () => setText((typed) => (typed === text ? '' : typed)));
  }
  return (
    <Row gap="sm" style={styles.pill}>
      <TextInput
        aria-label={t('help.question')}
        placeholder={t('help.question')}
        placeholderTextColor={colors.secondary}
        value={text}
        onChangeText={setText}
        onSubmitEditing={send}
        submitBehavior="submit"
        enterKeyHint="send"
        maxLength={HELP_QUESTION_LENGTH}
        style={styles.input}
      />
      <IconButton
        icon="arrow-up"
        kind="filled"
        label={t('help.send')}
        disabled={!canSend}
        onPress={send}
      />
      <DiscardGuard when={text.trim() !== ''} />
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { ...surfaces.card, borderRadius: radius.pill, padding: space.xs, paddingLeft: space.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
