import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  EmptyState,
  IconButton,
  Loaded,
  Row,
  StackPage,
  Text,
} from '../../components/UI';
import { LedgerDays } from '../../components/Usage/LedgerDays';
import { MinutesMeter } from '../../components/Usage/MinutesMeter';
import { useLedger } from '../../hooks/useLedger';
import { usePeriodName } from '../../hooks/usePeriodName';
import { refreshAfter } from '../../services/queryClient';
import type { MemberRoutes, ScreenProps } from '../routes';

export function LedgerScreen({ route }: ScreenProps<'Ledger'>) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<MemberRoutes, 'Ledger'>>();
  const periodName = usePeriodName();
  const { query, period, isOpen, earlierId, laterId } = useLedger(route.params?.periodId);
  return (
    <StackPage title={t('ledger.title')} onPull={() => refreshAfter('usage')}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('ledger.earlier')}
          disabled={!earlierId}
          onPress={() => navigation.setParams({ periodId: earlierId })}
        />
        <Column gap="none" grow aria-live="polite">
          <Text variant="cardTitle" centered>
            {period && periodName(period)}
          </Text>
          <Text variant="caption" color="secondary" centered>
            {period && t(isOpen ? 'ledger.open' : 'ledger.closed')}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          label={t('ledger.later')}
          disabled={!laterId}
          onPress={() => navigation.setParams({ periodId: laterId })}
        />
      </Row>
      <Loaded query={query} shape={[132, 320]}>
        {(ledger) => (
          <>
            <Card>
              <MinutesMeter period={ledger} />
              <Text variant="detail" color="secondary">
                {t('ledger.rule')}
              </Text>
              {ledger.notBilledMinutes > 0 && (
                <Text variant="detail" color="green">
                  {t('ledger.notBilledWhy', { count: ledger.notBilledMinutes })}
                </Text>
              )}
            </Card>
            {ledger.days.length > 0 ? (
              <LedgerDays key={ledger.periodId} periodId={ledger.periodId} days={ledger.days} />
            ) : (
              <EmptyState
                icon="time-outline"
                title={t('ledger.emptyTitle')}
                text={isOpen ? t('ledger.emptyText') : undefined}
              />
            )}
          </>
        )}
      </Loaded>
    </StackPage>
  );
}
