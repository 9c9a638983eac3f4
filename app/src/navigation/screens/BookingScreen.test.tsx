import { connectCalendar, updateBusiness } from '@receptionist/contract';
import { screen } from '@testing-library/react-native';
import { inviteStaff } from '../../../../testing/apiClient';
import { openBusiness, renderApp } from '../../../testing/renderApp';

test('staff are told why they cannot change it, and see no feed address', async () => {
  const owner = await openBusiness();
  await owner.call(updateBusiness, { body: { bookingEnabled: true } });
  await owner.call(connectCalendar, { body: { provider: 'hosted' } });
  await renderApp(await inviteStaff(owner), 'booking');
  expect(await screen.findByText('Only the owner can change this.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Callers can book/ })).toBeDisabled();
  expect(screen.queryByText(/bookings\.ics$/)).toBeNull();
});
