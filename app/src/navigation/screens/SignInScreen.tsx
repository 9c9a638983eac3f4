import { login } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { FormField, SaveButton, StackPage, Text } from '../../components/UI';
import { useApiForm } from '../../hooks/useApiForm';
import { beginSession } from '../../services/session';

export function SignInScreen() {
  const { t } = useTranslation();
  const form = useApiForm(login, { defaults: { email: '', password: '' }, onDone: beginSession });
  return (
    <StackPage title={t('signIn.title')}>
      <Text variant="title">{t('common.appName')}</Text>
      <FormField
        control={form.control}
        name="email"
        kind="email"
        icon="mail-outline"
        label={t('signIn.email')}
      />
      <FormField
        control={form.control}
        name="password"
        kind="password"
        icon="lock-closed-outline"
        label={t('signIn.password')}
        onSubmitEditing={form.submit}
      />
      <SaveButton form={form} label={t('signIn.title')} />
    </StackPage>
  );
}
