import { screen, userEvent } from '@testing-library/react-native';
import { inviteStaff } from '../../../../testing/apiClient';
import { openBusiness, renderApp } from '../../../testing/renderApp';

test('a draft business starts with an empty gauge and Go live', async () => {
  await renderApp(await openBusiness());
  expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
  expect(await screen.findByText('0 / 100 minutes')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Go live' })).toBeOnTheScreen();
});

test('the gauge is a meter, and its ledger rounds each call up', async () => {
  const owner = await openBusiness();
  await owner.report({ durationSec: 61, message: 'Please ring back.' });
  await owner.report({ durationSec: 30 });
  await renderApp(owner);
  expect(await screen.findByRole('meter')).toHaveAccessibilityValue({ text: '3 of 100 minutes' });
  expect(await screen.findByText('1 message to do')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Total calls: 2, 2 more' })).toBeOnTheScreen();

  await userEvent.press(screen.getByText('3 / 100 minutes'));
  expect(await screen.findByText('1:01 → 2 min')).toBeOnTheScreen();
  expect(screen.getByText('0:30 → 1 min')).toBeOnTheScreen();
});

test('an outcome opens just those calls', async () => {
  const owner = await openBusiness();
  await owner.report({ outcome: 'booked', callerName: 'Ada Booked' });
  await owner.report({ outcome: 'missed', callerName: 'Bo Missed' });
  await renderApp(owner);
  await userEvent.press(await screen.findByRole('button', { name: 'Missed: 1 call, 50%' }));
  expect(await screen.findByText('Bo Missed')).toBeOnTheScreen();
  expect(screen.queryByText('Ada Booked')).toBeNull();
});

test('staff are told why the agent is not answering, with no step that they cannot take', async () => {
  const owner = await openBusiness();
  await owner.report({ durationSec: 130 * 60 });
  await renderApp(await inviteStaff(owner));
  expect(await screen.findByText('Not answering yet')).toBeOnTheScreen();
  expect(await screen.findByText('130 / 100 minutes')).toBeOnTheScreen();
  expect(screen.getByText('Over allowance')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Go live|Over allowance/ })).toBeNull();
});
