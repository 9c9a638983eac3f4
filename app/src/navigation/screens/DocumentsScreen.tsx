import { useNavigation } from '@react-navigation/native';
import { listDocuments } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { DocumentCard } from '../../components/Agent/DocumentCard';
import { EmptyState, PagedList, StackPage } from '../../components/UI';
import { useApiPages } from '../../hooks/useApiQuery';

export function DocumentsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const documents = useApiPages(listDocuments);
  return (
    <StackPage title={t('agentSettings.Documents.label')} scrolls={false}>
      <PagedList
        pages={documents}
        renderItem={(document) => (
          <DocumentCard
            document={document}
            onPress={() => navigation.navigate('Document', { id: document.id })}
          />
        )}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('documents.emptyTitle')}
            text={t('documents.emptyText')}
            action={{
              label: t('documents.askSupport'),
              onPress: () => navigation.navigate('NewTicket'),
            }}
          />
        }
      />
    </StackPage>
  );
}
