import { useNavigation } from '@react-navigation/native';
import type { Problem } from '@receptionist/contract';
import { useTranslation } from 'react-i18next';
import { describeProblem } from '../../services/failure';
import { Button, ConfirmDialog, Dialog } from '../UI';

const REMEDIES = {
  mobile_unverified: 'GoLive',
  past_due: 'Invoices',
  too_many_members: 'Team',
} as const;

interface Props {
  title: string;
  refusal: Problem;
  onClose(): void;
}

/** Why a change cannot be made now, and the way to the screen that puts that right. */
export function RefusalDialog({ title, refusal, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = describeProblem(refusal);
  const dialog = { title, text, onClose, icon: 'lock-closed-outline' } as const;
  if (!(refusal.code in REMEDIES)) {
    return (
      <Dialog {...dialog}>
        <Button label={t('common.close')} onPress={onClose} />
      </Dialog>
    );
  }
  const code = refusal.code as keyof typeof REMEDIES;
  return (
    <ConfirmDialog
      {...dialog}
      confirmLabel={t(`billing.remedies.${code}`)}
      onConfirm={() => {
        onClose();
        navigation.navigate(REMEDIES[code]);
      }}
    />
  );
}
