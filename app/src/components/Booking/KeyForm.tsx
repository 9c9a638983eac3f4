import { connectCalendar } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../hooks/useApiForm';
import { DiscardGuard, FormField, SaveButton } from '../UI';

export function KeyForm({ provider }: { provider: 'calcom' | 'acuity' }) {
  const { t } = useTranslation();
  const needsUserId = provider === 'acuity';
  const form = useApiForm(connectCalendar, {
    defaults: { userId: '', apiKey: '' },
    toInput: ({ userId, apiKey }) => ({
      body: { provider, apiKey, userId: needsUserId ? userId : undefined },
    }),
    refreshes: ['booking'],
  });
  return (
    <>
      {needsUserId && (
        <FormField
          control={form.control}
          name="userId"
          inputMode="numeric"
          label={t('booking.userId')}
        />
      )}
      <FormField
        control={form.control}
        name="apiKey"
        kind="password"
        autoComplete="off"
        label={t('booking.apiKey')}
        hint={t(`booking.keyHints.${provider}`)}
        onSubmitEditing={form.submit}
      />
      <SaveButton form={form} label={t('booking.connect')} />
      <DiscardGuard when={form.hasUnsavedChanges} />
    </>
  );
}
