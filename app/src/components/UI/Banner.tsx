import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone, tones } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  action?: { label: string; onPress(): void };
}

export function Banner({
  tone = 'neutral',
  icon = 'information-circle-outline',
  title,
  text,
  action,
}: Props) {
  return (
    <Row style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tones[tone].text} />
      <Column gap="xs" grow>
        {title ? (
          <Text variant="label" color={tone} strong>
            {title}
          </Text>
        ) : null}
        {text ? <Text variant="detail">{text}</Text> : null}
        {action && <Button compact kind="outlined" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

/** Goes beside a control that is disabled without a connection. Online it shows nothing. */
export function OfflineNote() {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Banner icon="cloud-offline-outline" text={t('common.needsConnection')} />
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'flex-start', padding: space.md, borderRadius: radius.card },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.xs },
});
