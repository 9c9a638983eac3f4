import { getHours } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { StaffNote } from '../../components/Agent/StaffNote';
import { HoursEditor } from '../../components/Hours/HoursEditor';
import { HoursIntro, WeekSummary } from '../../components/Hours/WeekSummary';
import { Loaded, StackPage } from '../../components/UI';
import { useAccount } from '../../contexts/Account';
import { useApiQuery } from '../../hooks/useApiQuery';

export function HoursScreen() {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  const hours = useApiQuery(getHours);
  if (isAdmin && hours.data) return <HoursEditor saved={hours.data.intervals} />;
  return (
    <StackPage title={t('hours.title')}>
      <HoursIntro />
      <StaffNote />
      <Loaded query={hours}>{({ intervals }) => <WeekSummary week={intervals} />}</Loaded>
    </StackPage>
  );
}
