import { useNavigation } from '@react-navigation/native';
import { listTransferRules } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/Account';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFormat } from '../../hooks/useFormat';
import { Column, SettingsRow } from '../UI';

const iconOf = (isDone: boolean) => (isDone ? 'checkmark-circle' : 'ellipse-outline');

export function Checks({ hasHours }: { hasHours: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mobileE164, mobileVerified } = useAccount().business;
  const number = useFormat().phone(mobileE164);
  const hasRules = useApiQuery(listTransferRules).data?.items.some(({ active }) => active);
  return (
    <Column gap="none">
      <SettingsRow
        icon={iconOf(mobileVerified)}
        label={t(mobileVerified ? 'goLive.mobileVerified' : 'goLive.mobileUnverified')}
        detail={number}
      />
      <SettingsRow
        icon={iconOf(hasHours)}
        label={t(hasHours ? 'goLive.hoursSet' : 'goLive.hoursMissing')}
        onPress={() => navigation.navigate('Hours')}
      />
      <SettingsRow
        last
        icon={iconOf(true)}
        label={t('goLive.takesMessages')}
        detail={t(hasRules ? 'goLive.hasRules' : 'goLive.noRules')}
        onPress={() => navigation.navigate('TransferRules')}
      />
    </Column>
  );
}
