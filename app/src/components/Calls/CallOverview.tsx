import type { Call } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { CallAppointments } from '../Booking/Appointments';
import { Card, Column, Row, Text } from '../UI';
import { CallFacts } from './CallFacts';
import { OutcomeTag, OutcomeTile } from './OutcomeMarks';

/** Everything above the transcript's turns: who rang and when, the summary and the facts. */
export function CallOverview({ call }: { call: Call }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column>
      <Row>
        <OutcomeTile outcome={call.outcome} size={56} />
        <Column gap="none" grow>
          <Text variant="heading" selectable>
            {format.caller(call)}
          </Text>
          {call.callerName ? (
            <Text variant="detail" color="secondary" selectable>
              {format.caller({ ...call, callerName: null })}
            </Text>
          ) : null}
          <Row wrap gap="sm" style={styles.when}>
            <Text variant="detail" color="secondary">
              {format.dayAndTime(call.startedAt)}
            </Text>
            <OutcomeTag outcome={call.outcome} />
          </Row>
        </Column>
      </Row>
      <Card style={styles.summary}>
        <Text variant="label" color="secondary" role="heading">
          {t('call.summary')}
        </Text>
        <Text color={call.summary ? 'ink' : 'secondary'} selectable>
          {call.summary ?? t('call.noSummary')}
        </Text>
      </Card>
      <CallAppointments callId={call.id} />
      <CallFacts call={call} />
      <Text variant="section" style={styles.transcript}>
        {t('call.transcript')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  when: { rowGap: 0 },
  summary: { gap: space.xs },
  transcript: { marginTop: space.sm },
});
