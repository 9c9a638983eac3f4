import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { openBusiness, renderApp } from '../../testing/renderApp';
import { http } from '../services/api';

// The local PushService, in place of the phone's.
jest.mock('../services/push/device', () => jest.requireActual('../services/push/device.web'));
const { pushService } = require('../services/push/device');

const tap = (type: string, id: string) => act(() => pushService.fire('open', { type, id }));

test('a usage alert leads from any screen back to the gauge', async () => {
  const owner = await openBusiness();
  const id = await owner.report({ durationSec: 80 * 60, summary: 'A long talk.' });
  await renderApp(owner, 'tickets');
  await screen.findByText('No tickets yet');
  tap('call', id);
  await screen.findByText('A long talk.');
  tap('usage', owner.business.id);
  expect(await screen.findByText('20 left')).toBeOnTheScreen();
  expect(screen.queryByText('A long talk.')).toBeNull();
});

test('an invoice notification opens that invoice, and says so if it is gone', async () => {
  await renderApp(await openBusiness(), 'tickets');
  await screen.findByText('No tickets yet');
  const request = jest.spyOn(http, 'request');
  const id = randomUUID();
  tap('billing', id);
  expect(await screen.findByText(/no longer exists/)).toBeOnTheScreen();
  expect(request).toHaveBeenCalledWith(expect.objectContaining({ url: `/invoices/${id}` }));
});
