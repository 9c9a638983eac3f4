import { askHelp, listHelpMessages } from '@receptionist/contract';
import { useAccount } from '../contexts/Account';
import { describeFailure } from '../services/failure';
import { useApiAction } from './useApiAction';
import { useApiPages } from './useApiQuery';

export function useHelpConversation() {
  const { language } = useAccount().member;
  const history = useApiPages(listHelpMessages);
  const asking = useApiAction(askHelp, {
    onDone: () => history.query.refetch(),
    onFailed: () => undefined,
  });
  return {
    history,
    /** The question that is on its way. */
    waiting: asking.isPending ? asking.variables.body.text : undefined,
    problem: asking.error ? describeFailure(asking.error) : undefined,
    ask: (text: string, onAnswered?: () => void) =>
      asking.mutate({ body: { text, lang: language } }, { onSuccess: onAnswered }),
  };
}
