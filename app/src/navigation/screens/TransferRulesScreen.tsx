import { useNavigation } from '@react-navigation/native';
import { listTransferRules } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { RuleList } from '../../components/Agent/RuleList';
import { StaffNote } from '../../components/Agent/StaffNote';
import { Button, EmptyState, Loaded, OfflineNote, StackPage, Text } from '../../components/UI';
import { useAccount } from '../../contexts/Account';
import { useApiQuery } from '../../hooks/useApiQuery';

export function TransferRulesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useAccount();
  const rules = useApiQuery(listTransferRules);
  const add = (
    <Button icon="add" label={t('rules.add')} onPress={() => navigation.navigate('TransferRule')} />
  );
  return (
    <StackPage
      title={t('agentSettings.TransferRules.label')}
      onPull={rules.refetch}
      footer={isAdmin && add}
    >
      {isAdmin ? <OfflineNote /> : <StaffNote />}
      <Loaded query={rules}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="git-branch-outline"
              title={t('rules.emptyTitle')}
              text={t('rules.emptyText')}
            />
          ) : (
            <>
              <Text variant="detail" color="secondary">
                {t('rules.intro')}
              </Text>
              <RuleList rules={items} />
            </>
          )
        }
      </Loaded>
    </StackPage>
  );
}
