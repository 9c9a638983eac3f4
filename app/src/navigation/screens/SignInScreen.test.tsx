import { screen, userEvent } from '@testing-library/react-native';
import { PASSWORD } from '../../../../testing/apiClient';
import { openBusiness, renderApp } from '../../../testing/renderApp';

test('a wrong password is named, and the right one opens the app', async () => {
  const { email } = await openBusiness();
  await renderApp();
  await userEvent.paste(await screen.findByLabelText('Email'), `${email.toUpperCase()} `);
  await userEvent.paste(screen.getByLabelText('Password'), 'wrong');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('The email address or password is wrong.')).toBeOnTheScreen();

  await userEvent.paste(screen.getByLabelText('Password'), PASSWORD);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('More')).toBeOnTheScreen();
});
