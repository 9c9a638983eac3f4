import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, surfaces } from '../../constants/theme';
import { Column, IconButton, Text, Touchable, type TouchableProps } from '../UI';

/** Further props, such as accessibility actions, go to the pressable body. */
interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  /** A `Tile`. */
  leading: ReactNode;
  name: string;
  /** For something not yet read. */
  strong?: boolean;
  /** Left out when there is no number to ring. */
  onCall?(): void;
}

/** A row of Calls or Messages. Its children are the one or two lines below the name. */
export function CallerCard({
  leading,
  name,
  strong,
  onCall,
  children,
  ...body
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <Touchable style={styles.body} {...body}>
        {leading}
        <Column grow style={styles.lines}>
          <Text variant="cardTitle" strong={strong} numberOfLines={1}>
            {name}
          </Text>
          {children}
        </Column>
      </Touchable>
      {onCall && (
        <IconButton
          icon="call-outline"
          label={t('common.callBackName', { name })}
          onPress={onCall}
          style={styles.call}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  lines: { gap: 2 },
  call: { marginRight: space.md },
});
