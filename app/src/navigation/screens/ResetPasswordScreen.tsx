import { type Language, requestPasswordReset } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/Entry/EntryFields';
import { EntryPage } from '../../components/Entry/EntryPage';
import { NewPasswordForm, type SentCode } from '../../components/Entry/NewPasswordForm';
import { SaveButton, Text } from '../../components/UI';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../routes';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t, i18n } = useTranslation();
  const [sent, setSent] = useState<SentCode>();
  const request = useApiForm(requestPasswordReset, {
    defaults: { email: route.params?.email ?? '' },
    toInput: ({ email }) => ({ body: { email, language: i18n.language as Language } }),
    onDone: (reply): void => setSent({ ...reply, email: request.form.getValues('email').trim() }),
  });
  return (
    <EntryPage title={t('resetPassword.title')}>
      {sent ? (
        <NewPasswordForm sent={sent} onStartOver={() => setSent(undefined)} />
      ) : (
        <>
          <Text color="secondary">{t('resetPassword.text')}</Text>
          <EmailField control={request.control} onEnter={request.submit} />
          <SaveButton form={request} label={t('resetPassword.send')} />
        </>
      )}
    </EntryPage>
  );
}
