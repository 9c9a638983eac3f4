import type { TrainingDoc } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Card, Column, Row, Tag, Text, Tile } from '../UI';

export const FILE_TYPES = {
  'text/plain': 'txt',
  'text/markdown': 'md',
  'application/pdf': 'pdf',
} as const;

const STATUS_TONES = { processing: 'amber', ready: 'green', failed: 'red' } as const;

interface Props {
  document: TrainingDoc;
  onPress?(): void;
}

export function DocumentCard({ document, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const kilobytes = Math.ceil(document.sizeBytes / 1024);
  const facts = [
    t(`documents.types.${FILE_TYPES[document.mimeType]}`),
    kilobytes < 1000
      ? t('documents.kilobytes', { size: kilobytes })
      : t('documents.megabytes', { size: format.number(Math.round(kilobytes / 102.4) / 10) }),
    format.date(format.dateOf(document.uploadedAt)),
  ];
  return (
    <Card onPress={onPress}>
      <Row>
        <Tile icon="document-text-outline" />
        <Column gap="xs" grow>
          <Text variant="cardTitle">{document.title}</Text>
          <Text variant="detail" color="secondary">
            {facts.join(' · ')}
          </Text>
          <Row>
            <Tag
              label={t(`documents.statuses.${document.status}`)}
              tone={STATUS_TONES[document.status]}
            />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
