import { updateMe } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { LanguageField } from '../../components/Account/LanguageField';
import { LinkedAccounts } from '../../components/Account/LinkedAccounts';
import { Person } from '../../components/Account/Person';
import { Card, DiscardGuard, FormField, SaveButton, StackPage } from '../../components/UI';
import { useAccount } from '../../contexts/Account';
import { useApiForm } from '../../hooks/useApiForm';
import { showToast } from '../../services/toast';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { user, member } = useAccount();
  const form = useApiForm(updateMe, {
    defaults: { name: member.name, language: member.language },
    // A member who has not chosen a language keeps following the business's.
    toInput: ({ name, language }) => ({
      body: language === member.language ? { name } : { name, language },
    }),
    refreshes: ['team'],
    onDone: (me) => showToast(t('common.saved', { lng: me.member?.language })),
  });
  return (
    <StackPage title={t('profile.title')}>
      <Card>
        <Person name={member.name} details={[t(`team.roles.${member.role}`), user.email]} />
      </Card>
      <FormField
        control={form.control}
        name="name"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <LanguageField control={form.control} hint={t('profile.languageHint')} />
      <SaveButton form={form} />
      <LinkedAccounts />
      <DiscardGuard when={form.hasUnsavedChanges} />
    </StackPage>
  );
}
