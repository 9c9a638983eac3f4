import { useNavigation } from '@react-navigation/native';
import {
  createTransferRule,
  type TransferRule,
  transferRuleInput,
  triggerTypes,
  updateTransferRule,
} from '@receptionist/contract';
import { useEffect, useState } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/Account';
import { useApiForm } from '../../hooks/useApiForm';
import { useFormat } from '../../hooks/useFormat';
import {
  Chip,
  Column,
  DiscardGuard,
  Field,
  FormField,
  Row,
  SaveButton,
  StackPage,
  SwitchRow,
} from '../UI';
import { DeleteRuleButton } from './DeleteRuleButton';

const SWITCHES = ['onlyDuringHours', 'active'] as const;

/** Edits `rule`, or adds a new one. */
export function RuleForm({ rule }: { rule?: TransferRule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const body = transferRuleInput(useAccount().business);
  // Leaving waits for a render, so that the guard has let go by then.
  const [isFinished, setFinished] = useState(false);
  useEffect(() => void (isFinished && navigation.goBack()), [isFinished, navigation]);

  const form = useApiForm(
    { ...(rule ? updateTransferRule : createTransferRule), body },
    {
      defaults: {
        name: rule?.name ?? '',
        triggerType: rule?.triggerType ?? 'keyword',
        keywords: rule?.keywords.join(', ') ?? '',
        destinationE164: rule ? format.phone(rule.destinationE164) : '',
        onlyDuringHours: rule?.onlyDuringHours ?? false,
        active: rule?.active ?? true,
      },
      toInput: ({ keywords, ...values }) => ({
        params: rule && { id: rule.id },
        body: { ...values, keywords: keywords.split(/[,;\n]/) },
      }),
      refreshes: ['settings'],
      onDone: () => setFinished(true),
    },
  );
  const { control } = form;
  const trigger = useController({ control, name: 'triggerType' }).field;

  return (
    <StackPage
      title={t(rule ? 'rules.editTitle' : 'rules.newTitle')}
      footer={<SaveButton form={form} />}
    >
      <FormField control={control} name="name" label={t('rules.name')} />
      <Field label={t('rules.trigger')}>
        <Row gap="sm" wrap role="radiogroup" aria-label={t('rules.trigger')}>
          {triggerTypes.map((type) => (
            <Chip
              key={type}
              label={t(`rules.triggers.${type}`)}
              chosen={trigger.value === type}
              onPress={() => trigger.onChange(type)}
            />
          ))}
        </Row>
      </Field>
      {trigger.value === 'keyword' && (
        <FormField
          control={control}
          name="keywords"
          label={t('rules.keywords')}
          hint={t('rules.keywordsHint')}
          autoCapitalize="none"
          multiline
        />
      )}
      <FormField
        control={control}
        name="destinationE164"
        kind="phone"
        label={t('rules.destination')}
      />
      <Column gap="none">
        {SWITCHES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow label={t(`rules.${name}`)} on={field.value} onChange={field.onChange} />
            )}
          />
        ))}
      </Column>
      {rule && <DeleteRuleButton rule={rule} onDeleted={() => setFinished(true)} />}
      <DiscardGuard when={form.hasUnsavedChanges && !isFinished} />
    </StackPage>
  );
}
