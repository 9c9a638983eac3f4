import {
  type ReplyOf,
  type requestPasswordReset,
  RESET_CODE,
  resetPassword,
} from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../hooks/useApiForm';
import { beginSession } from '../../services/session';
import { Banner, Button, FormField, SaveButton } from '../UI';
import { PasswordField } from './EntryFields';

export type SentCode = ReplyOf<typeof requestPasswordReset> & { email: string };

interface Props {
  sent: SentCode;
  onStartOver(): void;
}

export function NewPasswordForm({ sent: { email, delivery }, onStartOver }: Props) {
  const { t } = useTranslation();
  const form = useApiForm(resetPassword, {
    defaults: { code: '', password: '' },
    toInput: (values) => ({ body: { ...values, email } }),
    onDone: beginSession,
  });
  return (
    <>
      <Banner icon="mail-outline" text={t(`resetPassword.sent.${delivery}`, { email })} />
      <FormField
        control={form.control}
        name="code"
        kind="code"
        icon="keypad-outline"
        label={t('resetPassword.code')}
        hint={t('resetPassword.codeHint', RESET_CODE)}
        autoFocus
      />
      <PasswordField
        control={form.control}
        label={t('resetPassword.newPassword')}
        isNew
        onEnter={form.submit}
      />
      <SaveButton form={form} label={t('resetPassword.save')} />
      <Button kind="text" compact label={t('resetPassword.startOver')} onPress={onStartOver} />
    </>
  );
}
