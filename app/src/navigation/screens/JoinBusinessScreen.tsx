import { joinBusiness } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { EntryPage } from '../../components/Entry/EntryPage';
import { FormField, SaveButton, Text } from '../../components/UI';
import { useApiForm } from '../../hooks/useApiForm';

export function JoinBusinessScreen() {
  const { t } = useTranslation();
  const form = useApiForm(joinBusiness, { defaults: { code: '' }, refreshes: ['business'] });
  return (
    <EntryPage title={t('joinTeam.title')}>
      <Text color="secondary">{t('joinTeam.text')}</Text>
      <FormField
        control={form.control}
        name="code"
        icon="key-outline"
        label={t('team.codeTitle')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SaveButton form={form} label={t('joinTeam.join')} />
    </EntryPage>
  );
}
