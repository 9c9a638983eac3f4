import type { Message } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Button, Column, Dialog } from '../UI';
import { useToggles } from './useToggles';

interface Props {
  message: Message;
  onClose(): void;
}

/** A row's swipes, and Done, as buttons. A long press opens it. */
export function MessageMenu({ message, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { done, flag, read } = useToggles(message, { offersUndo: true });
  return (
    <Dialog title={format.caller(message)} onClose={onClose}>
      <Column gap="sm">
        {[done, flag, read].map((toggle) => (
          <Button
            key={toggle.tone}
            kind={toggle === done ? 'main' : 'outlined'}
            icon={toggle.icon}
            label={toggle.label}
            onPress={() => {
              onClose();
              toggle.run();
            }}
          />
        ))}
        <Button kind="text" label={t('common.cancel')} onPress={onClose} />
      </Column>
    </Dialog>
  );
}
