import { getMe } from '@receptionist/contract';
import { screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';
import { inviteStaff } from '../../../../testing/apiClient';
import { openBusiness, renderApp } from '../../../testing/renderApp';

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('a full team makes room by removing a member, then shares an invite', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const owner = await openBusiness();
  const [sam] = [await inviteStaff(owner, 'Sam'), await inviteStaff(owner, 'Kim')];
  await renderApp(owner, 'team');
  expect(await screen.findByRole('button', { name: 'Add seats' })).toBeOnTheScreen();

  await press('Remove Sam');
  await press('Remove');
  expect(await screen.findByText('2 of 3 seats taken')).toBeOnTheScreen();
  expect((await sam.send(getMe)).status).toBe(401);

  await press('Invite someone');
  await press('Share');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/Test Plumbing.* \w{5}-\w{5}$/),
  });
});
