import { replaceFeedAddress } from '@receptionist/contract';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../services/toast';
import { Button, Card, Text } from '../UI';
import { ConfirmedChange } from './ConfirmedChange';

export function HostedFeed({ url }: { url: string }) {
  const { t } = useTranslation();
  async function copy(): Promise<void> {
    if (await setStringAsync(url)) showToast(t('booking.copied'));
  }
  return (
    <Card>
      <Text variant="label">{t('booking.feed')}</Text>
      <Text variant="detail" selectable>
        {url}
      </Text>
      <Button icon="copy-outline" label={t('booking.copyFeed')} onPress={() => void copy()} />
      <Text variant="caption" color="secondary">
        {t('booking.feedNote')}
      </Text>
      <ConfirmedChange
        endpoint={replaceFeedAddress}
        label={t('booking.replaceFeed')}
        title={t('booking.replaceTitle')}
        text={t('booking.replaceText')}
      />
    </Card>
  );
}
