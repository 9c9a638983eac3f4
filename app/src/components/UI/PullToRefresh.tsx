import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useOnline } from '../../hooks/useOnline';

type Props = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & { onPull(): Promise<unknown> };

/** For a `refreshControl` prop. It spins only for a pull, never for a refresh in the background. */
export function PullToRefresh({ onPull, ...rest }: Props) {
  const [isPulled, setPulled] = useState(false);
  const isOnline = useOnline();
  function refresh(): void {
    setPulled(true);
    void onPull().finally(() => setPulled(false));
  }
  return <RefreshControl refreshing={isPulled && isOnline} onRefresh={refresh} {...rest} />;
}
