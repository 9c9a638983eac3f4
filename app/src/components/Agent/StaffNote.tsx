import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/Account';
import { Banner } from '../UI';

/** Tells staff why a screen has no controls. Admins see nothing. */
export function StaffNote() {
  const { t } = useTranslation();
  return useAccount().isAdmin ? null : (
    <Banner icon="lock-closed-outline" text={t('agentSettings.readOnly')} />
  );
}
