import type { AddOnOffer } from '@receptionist/contract';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../constants/theme';
import { Card, Divider, OfflineNote } from '../UI';
import { AddOnRow } from './AddOnRow';
import { CardHeading } from './CardHeading';

interface Props extends Pick<ViewProps, 'onLayout'> {
  addOns: AddOnOffer[];
  renewsOn: string;
}

export function AddOnsCard({ addOns, renewsOn, onLayout }: Props) {
  const { t } = useTranslation();
  if (addOns.length === 0) return null;
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <CardHeading title={t('billing.addOns.title')} />
      <OfflineNote />
      <View>
        {addOns.map((addOn, index) => (
          <Fragment key={addOn.id}>
            {index > 0 && <Divider />}
            <AddOnRow addOn={addOn} renewsOn={renewsOn} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.xs },
});
