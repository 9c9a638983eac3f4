import { HELP_QUESTION_LENGTH } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../UI';

interface Props {
  disabled: boolean;
  /** The question stays in the box until `onAnswered` is called, so a failure loses nothing. */
  onAsk(text: string, onAnswered: () => void): void;
}

export function QuestionBox({ disabled, onAsk }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <Composer
      label={t('help.question')}
      sendLabel={t('help.send')}
      value={text}
      onChangeText={setText}
      submitBehavior="submit"
      enterKeyHint="send"
      maxLength={HELP_QUESTION_LENGTH}
      disabled={disabled}
      onSend={() => onAsk(text, () => setText((typed) => (typed === text ? '' : typed)))}
    />
  );
}
