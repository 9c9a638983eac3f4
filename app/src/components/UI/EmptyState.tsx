import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Tile } from './Tile';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, text, action }: Props) {
  return (
    <Column gap="sm" style={styles.empty}>
      <Tile icon={icon} size={64} round />
      <Text variant="section" centered>
        {title}
      </Text>
      {text ? (
        <Text variant="detail" color="secondary" centered>
          {text}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingHorizontal: space.xl, paddingVertical: space.xxl },
  action: { marginTop: space.sm, minWidth: 160, maxWidth: '100%' },
});
