import { previewDocument } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { DocumentPreview } from '../../components/Agent/DocumentPreview';
import { Loaded, StackPage } from '../../components/UI';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../routes';

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const { t } = useTranslation();
  const preview = useApiQuery(previewDocument, { params: { id: route.params.id } });
  return (
    <StackPage title={t('documents.preview')} onPull={preview.refetch}>
      <Loaded query={preview} shape={[100, 320]}>
        {(document) => <DocumentPreview document={document} />}
      </Loaded>
    </StackPage>
  );
}
