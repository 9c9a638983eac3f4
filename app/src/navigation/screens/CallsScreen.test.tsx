import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '../../../testing/fileSystem';
import { openBusiness, renderApp } from '../../../testing/renderApp';
import { signOut } from '../../services/api';

const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

async function openCalls() {
  const owner = await openBusiness();
  await owner.report({
    startedAt: '2024-03-05T03:30:00Z',
    callerName: 'José Ruiz',
    outcome: 'booked',
  });
  await owner.report({
    startedAt: '2024-03-02T15:00:00Z',
    caller: '+14155550177',
    outcome: 'missed',
  });
  await renderApp(owner, 'calls');
  await screen.findByText('José Ruiz');
}

async function pickDate(label: string, date: Date) {
  if (Platform.OS === 'ios') {
    return fireEvent(screen.getByLabelText(label), 'change', { type: 'set' }, date);
  }
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await press(label);
  act(() => open.mock.lastCall![0].onChange!({ type: 'set' } as any, date));
}

test('a business without calls is told what will appear', async () => {
  await renderApp(await openBusiness(), 'calls');
  expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export as CSV' })).toBeDisabled();
});

test('a row opens the dialer, and its call', async () => {
  await openCalls();
  expect(screen.getByText('4 March 2024')).toBeOnTheScreen();
  await press('Call back (415) 555-0177');
  expect(openURL).toHaveBeenCalledWith('tel:+14155550177');
  await userEvent.press(screen.getByText('José Ruiz'));
  expect(await screen.findByText('0:30 → 1 min')).toBeOnTheScreen();
});

test('search and an outcome narrow the list', async () => {
  await openCalls();
  await userEvent.paste(screen.getByRole('searchbox'), 'jose');
  await waitFor(() => expect(screen.queryByText('(415) 555-0177')).toBeNull());
  await press('Missed', 'radio');
  await press('Show all calls');
  expect(await screen.findByText('(415) 555-0177')).toBeOnTheScreen();
});

test("the phone's date picker sets a range", async () => {
  await openCalls();
  await press('Filter by date');
  await pickDate('First day', new Date(2024, 2, 1));
  await pickDate('Last day', new Date(2024, 2, 2, 23, 59));
  await press('Show these days');
  expect(await screen.findByText('1 March 2024 – 2 March 2024')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('José Ruiz')).toBeNull());
  expect(screen.getByText('(415) 555-0177')).toBeOnTheScreen();
});

test('the export goes to the share sheet, and leaves the phone at sign-out', async () => {
  await openCalls();
  await press('Booked', 'radio');
  await press('Export as CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = (shareAsync as jest.Mock).mock.lastCall;
  expect([uri.slice(-4), mimeType]).toEqual(['.csv', 'text/csv']);
  expect(String(files.get(uri))).toContain('José Ruiz');
  expect(String(files.get(uri))).not.toContain('0177');

  await act(signOut);
  expect(files.size).toBe(0);
});
