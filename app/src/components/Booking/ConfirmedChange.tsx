import type { disconnectCalendar, replaceFeedAddress } from '@receptionist/contract';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useOnline } from '../../hooks/useOnline';
import { Button, ConfirmDialog } from '../UI';

interface Props {
  endpoint: typeof disconnectCalendar | typeof replaceFeedAddress;
  label: string;
  title: string;
  text: string;
}

/** A change to the link that cannot be undone, so it asks first. */
export function ConfirmedChange({ endpoint, label, title, text }: Props) {
  const isOnline = useOnline();
  const change = useConfirmedAction(endpoint, {}, { refreshes: ['booking'] });
  return (
    <>
      <Button compact kind="text" label={label} disabled={!isOnline} onPress={change.ask} />
      {change.dialog && (
        <ConfirmDialog
          icon="calendar-outline"
          title={title}
          text={text}
          confirmLabel={label}
          destructive
          {...change.dialog}
        />
      )}
    </>
  );
}
