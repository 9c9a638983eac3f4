import type { Outcome } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { outcomeTones } from '../../constants/theme';
import { type IconName, Tag, Tile } from '../UI';

const ICONS: Record<Outcome, IconName> = {
  message: 'mail-outline',
  booked: 'calendar-outline',
  transferred: 'arrow-redo-outline',
  answered: 'chatbubbles-outline',
  missed: 'close-circle-outline',
};

export function OutcomeTile({ outcome, size }: { outcome: Outcome; size?: number }) {
  return <Tile icon={ICONS[outcome]} tone={outcomeTones[outcome]} size={size} />;
}

export function OutcomeTag({ outcome }: { outcome: Outcome }) {
  const { t } = useTranslation();
  return <Tag label={t(`outcomes.${outcome}`)} tone={outcomeTones[outcome]} />;
}
