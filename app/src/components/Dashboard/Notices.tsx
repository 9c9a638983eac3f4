import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone, tones, TOUCH_TARGET } from '../../constants/theme';
import { useAccount } from '../../contexts/Account';
import { usePortal } from '../../hooks/useBilling';
import { useFormat } from '../../hooks/useFormat';
import type { Notice, NoticeKind } from '../../utils/notices';
import { Banner, Column, Icon, type IconName, Row, Text, Touchable } from '../UI';

const LOOKS: Record<NoticeKind, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'accent', icon: 'rocket-outline' },
  paused: { tone: 'amber', icon: 'pause-circle-outline' },
  canceled: { tone: 'red', icon: 'close-circle-outline' },
  overage_limit: { tone: 'red', icon: 'hand-left-outline' },
  over_allowance: { tone: 'red', icon: 'speedometer-outline' },
  past_due: { tone: 'red', icon: 'alert-circle-outline' },
  canceling: { tone: 'amber', icon: 'calendar-outline' },
  trial_ending: { tone: 'accent', icon: 'hourglass-outline' },
};

function useNextSteps(): Record<NoticeKind, () => void> {
  const { navigate } = useNavigation();
  const portal = usePortal();
  return {
    draft: () => navigate('GoLive'),
    paused: () => navigate('GoLive'),
    canceled: portal.open,
    overage_limit: () => navigate('OverageLimit'),
    over_allowance: () => navigate('Billing', { show: 'packs' }),
    past_due: () => navigate('Invoices'),
    canceling: portal.open,
    trial_ending: () => navigate('Billing'),
  };
}

interface Props {
  notices: Notice[];
  /** Those whose next step is on this very screen, and so need no button. */
  handledHere?: NoticeKind[];
}

/** The most pressing notice in full, and a slim line for each other one. */
export function Notices({ notices: [first, ...others], handledHere = [] }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isAdmin } = useAccount();
  const steps = useNextSteps();
  if (!first) return null;

  const valuesOf = ({ date, cents, minutesOver = 0 }: Notice) => ({
    cents,
    date: date && format.date(date),
    count: minutesOver,
  });
  const titleOf = (notice: Notice) => t(`notices.${notice.kind}.title`, valuesOf(notice));
  const stepOf = ({ kind }: Notice) =>
    isAdmin && !handledHere.includes(kind)
      ? { label: t(`notices.${kind}.action`), onPress: steps[kind] }
      : undefined;
  const sentences = [
    t(`notices.${first.kind}.text`, valuesOf(first)),
    first.forwardTo && t('notices.forwarded', { number: format.phone(first.forwardTo) }),
    !isAdmin && t('notices.askAdmin'),
  ];
  return (
    <Column gap="sm">
      <Banner
        {...LOOKS[first.kind]}
        title={titleOf(first)}
        text={sentences.filter(Boolean).join(' ')}
        action={stepOf(first)}
      />
      {others.map((notice) => (
        <SlimNotice
          key={notice.kind}
          kind={notice.kind}
          title={titleOf(notice)}
          onPress={stepOf(notice)?.onPress}
        />
      ))}
    </Column>
  );
}

interface SlimProps {
  kind: NoticeKind;
  title: string;
  onPress?(): void;
}

function SlimNotice({ kind, title, onPress }: SlimProps) {
  const { tone, icon } = LOOKS[kind];
  const line = (
    <Row style={[styles.slim, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tones[tone].text} />
      <Text variant="label" color={tone} strong style={styles.title}>
        {title}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} color={tones[tone].text} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{line}</Touchable> : line;
}

const styles = StyleSheet.create({
  slim: { minHeight: TOUCH_TARGET, padding: space.md, borderRadius: radius.card },
  title: { flex: 1 },
});
