import { useTranslation } from 'react-i18next';
import { MessageBody } from '../../components/Messages/MessageBody';
import { MessageFooter } from '../../components/Messages/MessageFooter';
import { Loaded, StackPage } from '../../components/UI';
import { useMessage } from '../../hooks/useMessage';
import type { ScreenProps } from '../routes';

export function MessageDetailScreen({ route }: ScreenProps<'MessageDetail'>) {
  const { t } = useTranslation();
  const query = useMessage(route.params.id);
  return (
    <StackPage
      title={t('messages.detail.title')}
      onPull={query.refetch}
      footer={query.data && <MessageFooter message={query.data} />}
    >
      <Loaded query={query} shape={[64, 140, 76]}>
        {(message) => (
          <MessageBody
            key={message.id}
            message={message}
            isFetching={query.fetchStatus === 'fetching'}
          />
        )}
      </Loaded>
    </StackPage>
  );
}
