import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getHours } from '@receptionist/contract';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openBusiness, renderApp } from '../../../testing/renderApp';

const press = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

async function pick(field: string, hour: number) {
  const chosen = [{ type: 'set' }, new Date(2020, 5, 15, hour)];
  await press(field);
  if (Platform.OS === 'android') {
    return act(() => (DateTimePickerAndroid.open as any).mock.lastCall[0].onChange(...chosen));
  }
  fireEvent(screen.getByTestId('time-wheel'), 'change', ...chosen);
  await press('Choose');
}

test('a night is refused on its day, and closing at midnight is saved', async () => {
  const owner = await openBusiness();
  await renderApp(owner, 'hours');
  await press('Weekdays 9–17');
  await pick('Monday opens', 17);
  await pick('Monday closes', 9);
  await press('Save');
  expect(await screen.findByText(/Split a night across two days/)).toBeOnTheScreen();

  await pick('Monday closes', 0);
  await press('Save');
  await screen.findByText('Hours saved');
  const [monday] = (await owner.call(getHours)).intervals;
  expect(monday).toEqual({ weekday: 1, openMin: 1020, closeMin: 1440 });
});
