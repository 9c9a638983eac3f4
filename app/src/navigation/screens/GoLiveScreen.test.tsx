import { markMobileVerified, saveHours } from '@receptionist/contract';
import { screen, userEvent } from '@testing-library/react-native';
import { openBusiness, renderApp } from '../../../testing/renderApp';

test('an unverified mobile is asked for its code', async () => {
  await renderApp(await openBusiness(), 'go-live');
  await screen.findByText('Verify your mobile number');
  await userEvent.paste(screen.getByLabelText('6-digit code'), '123456');
  await userEvent.press(screen.getByRole('button', { name: 'Verify' }));
  expect(await screen.findByText(/This code is no longer valid/)).toBeOnTheScreen();
});

test('a business that is ready sees its prices and goes live', async () => {
  const owner = await openBusiness();
  await owner.operator.call(markMobileVerified, { params: { businessId: owner.business.id } });
  await owner.call(saveHours, { body: { intervals: [] } });
  await renderApp(owner, 'go-live');
  await screen.findByText(/free until .* \$39/);
  await userEvent.press(await screen.findByRole('button', { name: 'Go live' }));
  expect(await screen.findByText('Your receptionist is live')).toBeOnTheScreen();
});
