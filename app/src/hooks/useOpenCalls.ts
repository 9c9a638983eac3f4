import { useNavigation } from '@react-navigation/native';
import type { CallFilters } from '@receptionist/contract';

export type CallsToOpen = Pick<CallFilters, 'outcome' | 'from' | 'to'>;

/** Opens the Calls tab on exactly these calls. */
export function useOpenCalls(): (filters: CallsToOpen) => void {
  const navigation = useNavigation();
  return ({ outcome, from, to }) =>
    navigation.navigate('Tabs', { screen: 'Calls', params: { outcome, from, to } });
}
