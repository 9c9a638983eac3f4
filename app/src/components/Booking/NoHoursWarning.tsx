import { useNavigation } from '@react-navigation/native';
import { getHours } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { Banner } from '../UI';

/** A connected calendar offers nothing while the business is never open. */
export function NoHoursWarning() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useApiQuery(getHours).data?.intervals.length !== 0) return null;
  return (
    <Banner
      tone="amber"
      icon="time-outline"
      text={t('booking.noHours')}
      action={{ label: t('booking.setHours'), onPress: () => navigation.navigate('Hours') }}
    />
  );
}
