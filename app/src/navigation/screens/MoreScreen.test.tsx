import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { inviteStaff } from '../../../../testing/apiClient';
import { openBusiness, renderApp } from '../../../testing/renderApp';
import { enqueue } from '../../services/messages/queue';

const button = (name) => screen.findByRole('button', { name });

afterEach(() => onlineManager.setOnline(true));

test('the owner has every entry, and signs out in one tap', async () => {
  await renderApp(await openBusiness(), 'more');
  const entries = [/Go live/, /Agent/, /Hours/, /Booking & Calendar/, /Account & Billing/];
  for (const name of [...entries, /Notifications/, /Help/, /Delete account/]) {
    expect(await button(name)).toBeOnTheScreen();
  }
  await userEvent.press(await button('Sign out'));
  expect(await button('Sign in')).toBeOnTheScreen();
});

test('staff see neither billing nor going live, and delete only their own sign-in', async () => {
  await renderApp(await inviteStaff(await openBusiness()), 'more');
  const deletion = await button(/Delete account/);
  expect(screen.queryByRole('button', { name: /Billing|Go live/ })).toBeNull();
  await userEvent.press(deletion);
  expect(await button('Delete my sign-in')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Business name')).toBeNull();
});

test('signing out asks first while a change is waiting', async () => {
  const owner = await openBusiness();
  await renderApp(owner, 'more');
  const signOut = await button('Sign out');
  act(() => {
    onlineManager.setOnline(false);
    enqueue({ kind: 'readAll', key: 'waiting', receivedThrough: owner.business.createdAt });
  });
  await userEvent.press(signOut);
  expect(await screen.findByText(/^1 change to your messages has not been sent/)).toBeOnTheScreen();
  await userEvent.press(await button('Sign out anyway'));
  expect(await button('Sign in')).toBeOnTheScreen();
});
