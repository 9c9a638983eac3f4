import type { disconnectCalendar, replaceFeedAddress } from '@receptionist/contract';
import { useState } from 'react';
import { useApiAction } from '../../hooks/useApiAction';
import { useOnline } from '../../hooks/useOnline';
import { describeFailure } from '../../services/failure';
import { Button, ConfirmDialog } from '../UI';

interface Props {
  endpoint: typeof disconnectCalendar | typeof replaceFeedAddress;
  label: string;
  title: string;
  text: string;
}

/** A change to the link that cannot be undone, so it asks first. */
export function ConfirmedChange({ endpoint, label, title, text }: Props) {
  const [isAsking, setAsking] = useState(false);
  const isOnline = useOnline();
  const close = () => setAsking(false);
  const change = useApiAction(endpoint, {
    refreshes: ['booking'],
    onDone: close,
    onFailed: () => undefined,
  });
  return (
    <>
      <Button
        compact
        kind="text"
        label={label}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          icon="calendar-outline"
          title={title}
          text={text}
          confirmLabel={label}
          destructive
          busy={change.isPending}
          problem={change.error ? describeFailure(change.error) : undefined}
          onConfirm={() => change.mutate({})}
          onClose={close}
        />
      )}
    </>
  );
}
