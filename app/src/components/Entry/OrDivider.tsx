import { useTranslation } from 'react-i18next';
import { Column, Divider, Row, Text } from '../UI';

export function OrDivider() {
  const { t } = useTranslation();
  const line = (
    <Column grow>
      <Divider />
    </Column>
  );
  return (
    <Row>
      {line}
      <Text variant="detail" color="secondary">
        {t('signIn.or')}
      </Text>
      {line}
    </Row>
  );
}
