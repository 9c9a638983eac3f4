import type { TransferRule } from '@receptionist/contract';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Card, Column, Row, Tag, Text } from '../UI';

interface Props {
  rule: TransferRule;
  place: number;
}

/** Children are the controls, which staff do not get. */
export function RuleCard({ rule, place, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="cardTitle">{`${place}. ${rule.name}`}</Text>
        <Text variant="detail" color="secondary">
          {rule.triggerType === 'urgent'
            ? t('rules.whenUrgent')
            : t('rules.whenSaid', { keywords: rule.keywords.join(', ') })}
        </Text>
        <Text variant="detail">
          {t('rules.to', { number: format.phone(rule.destinationE164) })}
        </Text>
        <Row gap="xs" wrap>
          <Tag
            label={t(rule.active ? 'rules.active' : 'rules.off')}
            tone={rule.active ? 'green' : 'neutral'}
          />
          {rule.onlyDuringHours && <Tag label={t('rules.onlyDuringHours')} />}
        </Row>
      </Column>
      {children}
    </Card>
  );
}
