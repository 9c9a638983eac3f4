import type { Message } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useChangeMessage } from '../../hooks/useChangeMessage';
import { lightHaptic } from '../../services/haptics';
import { showToast } from '../../services/toast';
import type { IconName } from '../UI';

/** For each mark: what turns it on, and what turns it off. */
const TOGGLES = {
  isRead: {
    tone: 'accent',
    on: { name: 'markRead', icon: 'mail-open-outline' },
    off: { name: 'markUnread', icon: 'mail-unread-outline' },
  },
  isFlagged: {
    tone: 'amber',
    on: { name: 'flag', icon: 'flag-outline' },
    off: { name: 'unflag', icon: 'flag' },
  },
  isDone: {
    tone: 'green',
    on: { name: 'markDone', icon: 'checkmark' },
    off: { name: 'reopen', icon: 'arrow-undo-outline' },
  },
} as const;

export interface Toggle {
  label: string;
  icon: IconName;
  tone: Tone;
  run(): void;
}

/** A message's three marks, alike for swipes, buttons and accessibility actions. */
export function useToggles(message: Message, { offersUndo }: { offersUndo: boolean }) {
  const { t } = useTranslation();
  const changeMessage = useChangeMessage();
  function toggle(mark: keyof typeof TOGGLES): Toggle {
    const was = message[mark];
    const { name, icon } = TOGGLES[mark][was ? 'off' : 'on'];
    const undo = () => changeMessage(message.id, { [mark]: was });
    function run(): void {
      lightHaptic();
      changeMessage(message.id, { [mark]: !was });
      if (offersUndo)
        showToast(t(`messages.confirmed.${name}`), { label: t('common.undo'), onPress: undo });
    }
    return { label: t(`messages.actions.${name}`), icon, tone: TOGGLES[mark].tone, run };
  }
  return { read: toggle('isRead'), flag: toggle('isFlagged'), done: toggle('isDone') };
}
