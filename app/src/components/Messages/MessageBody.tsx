import { useNavigation } from '@react-navigation/native';
import type { Message } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { useReadOnOpen } from '../../hooks/useReadOnOpen';
import { Button, Card, Column, Icon, Row, Text, Tile } from '../UI';
import { MessageCard } from './MessageCard';
import { useToggles } from './useToggles';

interface Props {
  message: Message;
  isFetching: boolean;
}

export function MessageBody({ message, isFetching }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { read, flag } = useToggles(message, { offersUndo: false });
  const leaveAsChosen = useReadOnOpen(message, isFetching);
  return (
    <>
      <MessageCard message={message} />
      <Card
        onPress={() => navigation.navigate('CallDetail', { id: message.callId })}
        aria-label={t('messages.detail.openCall')}
      >
        <Row>
          <Tile icon="play-outline" />
          <Column gap="none" grow>
            <Text variant="cardTitle">{t('messages.detail.openCall')}</Text>
            <Text variant="caption" color="secondary">
              {t('messages.detail.openCallHint')}
            </Text>
          </Column>
          <Icon name="chevron-forward" color={colors.control} />
        </Row>
      </Card>
      <Row wrap gap="sm">
        <Button
          compact
          kind="outlined"
          style={styles.mark}
          icon={flag.icon}
          label={flag.label}
          onPress={flag.run}
        />
        <Button
          compact
          kind="outlined"
          style={styles.mark}
          icon={read.icon}
          label={read.label}
          onPress={() => {
            leaveAsChosen();
            read.run();
          }}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  mark: { flexGrow: 1, maxWidth: '100%' },
});
