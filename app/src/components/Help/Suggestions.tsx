import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState } from '../UI';

const TOPICS = ['minutes', 'renewal', 'transfer', 'team'] as const;

interface Props {
  disabled: boolean;
  onAsk(text: string): void;
}

export function Suggestions({ disabled, onAsk }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <EmptyState icon="chatbubbles-outline" title={t('help.greeting')} text={t('help.intro')} />
      {TOPICS.map((topic) => t(`help.suggestions.${topic}`)).map((question) => (
        <Button
          key={question}
          compact
          kind="outlined"
          label={question}
          disabled={disabled}
          onPress={() => onAsk(question)}
        />
      ))}
    </Column>
  );
}
