import { register } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField } from '../../components/Entry/EntryFields';
import { EntryPage } from '../../components/Entry/EntryPage';
import { ProviderButtons } from '../../components/Entry/ProviderButtons';
import { DiscardGuard, FormField, SaveButton, Text } from '../../components/UI';
import { useApiForm } from '../../hooks/useApiForm';
import { beginSession } from '../../services/session';

export function SignUpScreen() {
  const { t } = useTranslation();
  const form = useApiForm(register, {
    defaults: { name: '', email: '', password: '' },
    onDone: beginSession,
  });
  const { setFocus } = form.form;
  return (
    <EntryPage title={t('signUp.title')}>
      <Text color="secondary">{t('signUp.text')}</Text>
      <FormField
        control={form.control}
        name="name"
        icon="person-outline"
        label={t('profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={form.control} onEnter={() => setFocus('password')} />
      <PasswordField control={form.control} isNew onEnter={form.submit} />
      <SaveButton form={form} label={t('signUp.title')} />
      <ProviderButtons />
      <DiscardGuard when={form.hasUnsavedChanges} />
    </EntryPage>
  );
}
