import { deleteTransferRule, type TransferRule } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiAction } from '../../hooks/useApiAction';
import { useOnline } from '../../hooks/useOnline';
import { describeFailure } from '../../services/failure';
import { Button, ConfirmDialog } from '../UI';

interface Props {
  rule: TransferRule;
  onDeleted(): void;
}

export function DeleteRuleButton({ rule, onDeleted }: Props) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const [problem, setProblem] = useState<string>();
  const deletion = useApiAction(deleteTransferRule, {
    refreshes: ['settings'],
    onDone() {
      setAsking(false);
      onDeleted();
    },
    onFailed: (error) => setProblem(describeFailure(error)),
  });
  return (
    <>
      <Button
        kind="destructive"
        label={t('rules.delete')}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          destructive
          icon="trash-outline"
          title={t('rules.deleteTitle')}
          text={t('rules.deleteText', { name: rule.name })}
          confirmLabel={t('common.delete')}
          busy={deletion.isPending}
          problem={problem}
          onConfirm={() => deletion.mutate({ params: { id: rule.id } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
