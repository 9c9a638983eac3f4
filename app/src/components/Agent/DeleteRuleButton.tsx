import { deleteTransferRule, type TransferRule } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useOnline } from '../../hooks/useOnline';
import { Button, ConfirmDialog } from '../UI';

interface Props {
  rule: TransferRule;
  onDeleted(): void;
}

export function DeleteRuleButton({ rule, onDeleted }: Props) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const deletion = useConfirmedAction(
    deleteTransferRule,
    { params: { id: rule.id } },
    { refreshes: ['settings'], onDone: onDeleted },
  );
  return (
    <>
      <Button
        kind="destructive"
        label={t('rules.delete')}
        disabled={!isOnline}
        onPress={deletion.ask}
      />
      {deletion.dialog && (
        <ConfirmDialog
          destructive
          icon="trash-outline"
          title={t('rules.deleteTitle')}
          text={t('rules.deleteText', { name: rule.name })}
          confirmLabel={t('common.delete')}
          {...deletion.dialog}
        />
      )}
    </>
  );
}
