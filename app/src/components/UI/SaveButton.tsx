import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { OfflineNote } from './Banner';
import { Button } from './Button';
import { ErrorText } from './Field';
import { Column } from './Layout';

interface Props {
  form: { submit(): void; isSaving: boolean; problem?: string };
  label?: string;
}

/** The end of a form: why it failed, and its button, which is disabled with a note while offline. */
export function SaveButton({ form, label }: Props) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  return (
    <Column gap="sm">
      <ErrorText>{form.problem}</ErrorText>
      <OfflineNote />
      <Button
        label={label ?? t('common.save')}
        busy={form.isSaving}
        disabled={!isOnline}
        onPress={form.submit}
      />
    </Column>
  );
}
