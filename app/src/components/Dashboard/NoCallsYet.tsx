import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/Account';
import { EmptyState } from '../UI';

export function NoCallsYet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business, isAdmin } = useAccount();
  const isDraft = business.status === 'draft';
  const draftText = t(isAdmin ? 'dashboard.empty.draft' : 'dashboard.empty.draftStaff');
  const goLive = { label: t('notices.draft.action'), onPress: () => navigation.navigate('GoLive') };
  return (
    <EmptyState
      icon="call-outline"
      title={t('dashboard.empty.title')}
      text={isDraft ? draftText : t('dashboard.empty.text')}
      action={isDraft && isAdmin ? goLive : undefined}
    />
  );
}
