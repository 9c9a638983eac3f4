import { useNavigation } from '@react-navigation/native';
import { reorderTransferRules, type TransferRule } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../contexts/Account';
import { useApiAction } from '../../hooks/useApiAction';
import { useOnline } from '../../hooks/useOnline';
import { refreshAfter } from '../../services/queryClient';
import { showFailure } from '../../services/toast';
import { Button, IconButton, Row } from '../UI';
import { RuleCard } from './RuleCard';

export function RuleList({ rules }: { rules: TransferRule[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useAccount();
  const reorder = useApiAction(reorderTransferRules, {
    refreshes: ['settings'],
    onFailed(error) {
      showFailure(error);
      void refreshAfter('settings');
    },
  });
  const canMove = useOnline() && !reorder.isPending;

  function move(id: string, to: number): void {
    const ids = rules.map((rule) => rule.id).filter((other) => other !== id);
    ids.splice(to, 0, id);
    reorder.mutate({ body: { ids } });
  }

  return rules.map((rule, index) => (
    <RuleCard key={rule.id} rule={rule} place={index + 1}>
      {isAdmin && (
        <Row gap="sm">
          <Button
            compact
            kind="outlined"
            label={t('rules.edit')}
            aria-label={t('rules.editNamed', { name: rule.name })}
            onPress={() => navigation.navigate('TransferRule', { id: rule.id })}
            style={styles.edit}
          />
          <IconButton
            icon="arrow-up"
            label={t('rules.moveUp', { name: rule.name })}
            disabled={!canMove || index === 0}
            onPress={() => move(rule.id, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('rules.moveDown', { name: rule.name })}
            disabled={!canMove || index === rules.length - 1}
            onPress={() => move(rule.id, index + 1)}
          />
        </Row>
      )}
    </RuleCard>
  ));
}

const styles = StyleSheet.create({ edit: { flex: 1 } });
