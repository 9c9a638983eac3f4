import { gaugeLevel, type UsagePeriod } from '@receptionist/contract';
import { tones } from '../../constants/theme';
import { Column } from '../UI';
import { Bar } from './Bar';
import { MinutesFigure, useMeterProps } from './MinutesFigure';

interface Props {
  period: Pick<UsagePeriod, 'usedMinutes' | 'includedMinutes'>;
}

/** The gauge as a flat bar, for screens where it is not the main thing. */
export function MinutesMeter({ period }: Props) {
  const { usedMinutes: used, includedMinutes: included } = period;
  return (
    <Column gap="sm" {...useMeterProps(used, included)}>
      <MinutesFigure used={used} included={included} />
      <Bar part={used} whole={included} color={tones[gaugeLevel(used, included)].fill} />
    </Column>
  );
}
