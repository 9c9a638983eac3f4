import type { Stamp } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { tones } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Icon, Row, Text } from '../UI';

/** Who has already rung this caller, so that nobody rings twice. */
export function CalledBack({ stamp }: { stamp?: Stamp | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  return stamp ? (
    <Row gap="xs">
      <Icon name="checkmark-circle" size={14} color={tones.green.text} />
      <Text variant="caption" color="green" style={{ flexShrink: 1 }}>
        {t('call.calledBack', { name: stamp.name, when: format.dayAndTime(stamp.at) })}
      </Text>
    </Row>
  ) : null;
}
