import { useNavigation } from '@react-navigation/native';
import { login } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DemoAccounts } from '../../components/Entry/DemoAccounts';
import { EmailField, PasswordField } from '../../components/Entry/EntryFields';
import { EntryPage } from '../../components/Entry/EntryPage';
import { Masthead } from '../../components/Entry/Masthead';
import { ProviderButtons } from '../../components/Entry/ProviderButtons';
import { Button, Column, Row, SaveButton, Text } from '../../components/UI';
import { space } from '../../constants/theme';
import { useApiForm } from '../../hooks/useApiForm';
import { beginSession } from '../../services/session';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useApiForm(login, { defaults: { email: '', password: '' }, onDone: beginSession });
  const { setFocus, getValues } = form.form;
  return (
    <EntryPage title={t('signIn.title')} centered>
      <Masthead title={t('common.appName')} text={t('signIn.tagline')} />
      <DemoAccounts />
      <EmailField control={form.control} onEnter={() => setFocus('password')} />
      <Column gap="xs">
        <PasswordField control={form.control} onEnter={form.submit} />
        <Button
          kind="text"
          compact
          label={t('signIn.forgot')}
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
          style={styles.forgot}
        />
        <SaveButton form={form} label={t('signIn.title')} />
      </Column>
      <ProviderButtons />
      <Row gap="none" wrap style={styles.signUp}>
        <Text variant="detail" color="secondary">
          {t('signIn.newHere')}
        </Text>
        <Button
          kind="text"
          compact
          label={t('signIn.signUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </Row>
    </EntryPage>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginRight: -space.md },
  signUp: { justifyContent: 'center' },
});
