import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { QuestionBox } from '../../components/Help/QuestionBox';
import { Suggestions } from '../../components/Help/Suggestions';
import {
  Bubble,
  Button,
  ErrorText,
  NoDataYet,
  OfflineNote,
  pageStyles,
  StackPage,
} from '../../components/UI';
import { useHelpConversation } from '../../hooks/useHelpConversation';
import { useOnline } from '../../hooks/useOnline';

const SUBJECT_LENGTH = 120;

export function HelpScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { history, waiting, problem, ask } = useHelpConversation();
  const disabled = !useOnline() || waiting !== undefined;
  const [lastAnswer, lastQuestion] = history.items ?? [];
  const scroller = useRef<ScrollView>(null);
  const isReadingBack = useRef(false);

  function askAndFollow(text: string, onAnswered?: () => void): void {
    isReadingBack.current = false;
    ask(text, onAnswered);
  }
  function showEarlier(): void {
    isReadingBack.current = true;
    history.loadMore();
  }
  function follow(): void {
    if (!isReadingBack.current && (lastAnswer || waiting))
      scroller.current?.scrollToEnd({ animated: false });
  }

  const footer = (
    <>
      <ErrorText>{problem}</ErrorText>
      <OfflineNote />
      <QuestionBox disabled={disabled} onAsk={askAndFollow} />
    </>
  );
  return (
    <StackPage title={t('help.title')} scrolls={false} footer={footer}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={follow}
        onContentSizeChange={follow}
        contentContainerStyle={pageStyles.content}
      >
        {!history.items && <NoDataYet query={history.query} />}
        {history.items?.length === 0 && !waiting && (
          <Suggestions disabled={disabled} onAsk={askAndFollow} />
        )}
        {history.query.hasNextPage && (
          <Button compact kind="text" label={t('help.earlier')} onPress={showEarlier} />
        )}
        {[...(history.items ?? [])].reverse().map(({ id, role, text }) => (
          <Bubble key={id} side={role === 'user' ? 'right' : 'left'} text={text} />
        ))}
        {waiting !== undefined && <Bubble side="right" text={waiting} />}
        {lastAnswer?.article === null && !waiting && (
          <Button
            compact
            kind="outlined"
            icon="help-buoy-outline"
            label={t('help.openTicket')}
            onPress={() =>
              navigation.navigate('NewTicket', {
                subject: lastQuestion?.text.slice(0, SUBJECT_LENGTH),
              })
            }
          />
        )}
      </ScrollView>
    </StackPage>
  );
}
