import { StackActions, useNavigation } from '@react-navigation/native';
import { listCalls } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '../../constants/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFormat } from '../../hooks/useFormat';
import { Button, Row, Text, Touchable } from '../UI';
import { Fact } from './Fact';
import { OutcomeTag } from './OutcomeMarks';

interface Props {
  callId: string;
  caller: string;
}

const SHOWN = 3;

/** How often this number has rung besides, opening to the latest of those calls. */
export function OtherCalls({ callId, caller }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const { data } = useApiQuery(listCalls, { query: { caller, limit: 10 } });
  const others = data?.items.filter(({ id }) => id !== callId) ?? [];
  if (others.length === 0) return null;

  return (
    <>
      <Fact
        icon="repeat-outline"
        label={t('call.thisCaller')}
        value={t(data?.nextCursor ? 'call.otherCallsOver' : 'call.otherCalls', {
          count: others.length,
        })}
        expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <>
          {others.slice(0, SHOWN).map(({ id, startedAt, outcome, summary }) => (
            <Touchable
              key={id}
              onPress={() => navigation.dispatch(StackActions.push('CallDetail', { id }))}
              style={styles.other}
            >
              <Row wrap gap="sm" style={styles.when}>
                <Text variant="label">{format.dayAndTime(startedAt)}</Text>
                <OutcomeTag outcome={outcome} />
              </Row>
              {summary ? (
                <Text variant="detail" color="secondary" numberOfLines={1}>
                  {summary}
                </Text>
              ) : null}
            </Touchable>
          ))}
          <Button
            compact
            kind="outlined"
            label={t('call.allFromCaller')}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Calls', params: { caller } }, { pop: true })
            }
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  other: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingLeft: space.xxl },
  when: { rowGap: 0 },
});
