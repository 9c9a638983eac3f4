import { BILLING_KEPT_DAYS } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DeleteBusinessForm } from '../../components/Account/DeleteBusinessForm';
import { DeleteSignInButton } from '../../components/Account/DeleteSignInButton';
import { Banner, Icon, OfflineNote, Row, StackPage, Text } from '../../components/UI';
import { space } from '../../constants/theme';
import { useAccount } from '../../contexts/Account';

const FOR_ADMIN = [
  ['call-outline', 'business.calls'],
  ['trash-outline', 'business.data'],
  ['people-outline', 'business.team'],
  ['receipt-outline', 'business.invoice'],
] as const;

const FOR_STAFF = [
  ['person-outline', 'signIn.goes'],
  ['storefront-outline', 'signIn.stays'],
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { business, isAdmin } = useAccount();
  return (
    <StackPage title={t('more.links.DeleteAccount')}>
      <Banner tone="red" icon="warning-outline" title={t('deleteAccount.final')} />
      {(isAdmin ? FOR_ADMIN : FOR_STAFF).map(([icon, effect]) => (
        <Row key={effect} style={styles.effect}>
          <Icon name={icon} />
          <Text variant="detail" style={styles.words}>
            {t(`deleteAccount.${effect}`, { name: business.name, days: BILLING_KEPT_DAYS })}
          </Text>
        </Row>
      ))}
      <OfflineNote />
      {isAdmin ? <DeleteBusinessForm /> : <DeleteSignInButton kind="destructive" />}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  effect: { alignItems: 'flex-start', marginBottom: space.xs },
  words: { flex: 1 },
});
