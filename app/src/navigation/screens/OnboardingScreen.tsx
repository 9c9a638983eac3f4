import { useNavigation } from '@react-navigation/native';
import { createBusiness, getMe, readTypedNumber } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BusinessFields, type BusinessValues } from '../../components/Account/BusinessFields';
import { DeleteSignInButton } from '../../components/Account/DeleteSignInButton';
import { EntryPage } from '../../components/Entry/EntryPage';
import { Button, Card, Column, Row, SaveButton, SettingsRow, Text } from '../../components/UI';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { deviceLanguage } from '../../locales';
import { signOut } from '../../services/api';
import { deviceRegion, deviceTimeZone } from '../../services/deviceLocale';

/** The device's country reads the number, but the number's own country becomes the business's. */
function toInput(values: BusinessValues) {
  const region = deviceRegion();
  const { e164 } = readTypedNumber(values.mobileE164, region);
  return { body: e164 ? { ...values, mobileE164: e164 } : { ...values, region } };
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useApiQuery(getMe).data?.user;
  const form = useApiForm(createBusiness, {
    defaults: { name: '', mobileE164: '', timeZone: deviceTimeZone(), language: deviceLanguage() },
    toInput,
    refreshes: ['business'],
  });
  return (
    <EntryPage title={t('onboarding.title')}>
      <Column gap="xs">
        <Text variant="title">{t('onboarding.title')}</Text>
        <Text variant="detail" color="secondary">
          {t('onboarding.text')}
        </Text>
      </Column>
      <BusinessFields
        control={form.control}
        region={deviceRegion()}
        mobileHint={t('businessDetails.mobileHint')}
      />
      <SaveButton form={form} label={t('onboarding.create')} />
      <Card style={styles.join}>
        <SettingsRow
          icon="people-outline"
          label={t('joinTeam.title')}
          detail={t('onboarding.haveCode')}
          last
          onPress={() => navigation.navigate('JoinBusiness')}
        />
      </Card>
      <Column gap="none">
        <Text variant="caption" color="secondary" centered>
          {t('onboarding.signedInAs', { name: user?.email ?? user?.name })}
        </Text>
        <Row gap="none" wrap style={styles.exits}>
          <Button kind="text" compact label={t('signOut.title')} onPress={() => void signOut()} />
          <DeleteSignInButton kind="text" />
        </Row>
      </Column>
    </EntryPage>
  );
}

const styles = StyleSheet.create({
  join: { paddingVertical: 0 },
  exits: { justifyContent: 'center' },
});
