import { listTransferRules, type TransferRule } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RuleForm } from '../../components/Agent/RuleForm';
import { EmptyState, Loaded, StackPage } from '../../components/UI';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../routes';

export function TransferRuleScreen({ route }: ScreenProps<'TransferRule'>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const rules = useApiQuery(listTransferRules);
  // Kept once found, so that the form outlives a change to the list.
  const [rule, setRule] = useState<TransferRule>();
  const listed = rules.data?.items.find((candidate) => candidate.id === id);
  if (listed && listed.id !== rule?.id) setRule(listed);

  if (!id) return <RuleForm />;
  if (rule?.id === id) return <RuleForm key={id} rule={rule} />;
  return (
    <StackPage title={t('rules.editTitle')}>
      <Loaded query={rules}>
        {() => <EmptyState icon="alert-circle-outline" title={t('problems.not_found')} />}
      </Loaded>
    </StackPage>
  );
}
