import {
  getAgentConfig,
  goLive,
  markMobileVerified,
  pauseAnswering,
  saveHours,
  updateBusiness,
} from '@receptionist/contract';
import { expect, test } from 'vitest';
import { processedDocument } from '../../../testing/documents';
import { testServer } from '../testing/testServer';

const server = testServer();

test('the agent answers while live, and otherwise forwards to the last verified mobile', async () => {
  await server.travelTo('2027-04-05T23:59:30-04:00');
  const owner = await server.openBusiness();
  const params = { businessId: owner.business.id };
  const config = () => owner.agent.call(getAgentConfig, { params });
  expect(await config()).toMatchObject({ answering: false, forwardTo: null, openNow: false });

  const hours = [...Array(7).keys()].map((weekday) => ({ weekday, openMin: 0, closeMin: 1440 }));
  await owner.call(saveHours, { body: { intervals: hours } });
  await owner.operator.call(markMobileVerified, { params });
  await owner.call(goLive);
  expect(await config()).toMatchObject({ answering: true, openNow: true, language: 'en', hours });

  await owner.call(pauseAnswering);
  await owner.call(updateBusiness, { body: { mobileE164: '+14155550111' } });
  expect(await config()).toMatchObject({ answering: false, forwardTo: '+14155550199' });
});

test('the agent is given the text of ready documents only', async () => {
  const owner = await server.openBusiness();
  await processedDocument(owner, 'Prices.md', '# Prices\r\nCafé');
  await processedDocument(owner, 'empty.txt', ' ');
  const params = { businessId: owner.business.id };
  const { documents } = await owner.agent.call(getAgentConfig, { params });
  expect(documents).toMatchObject([{ title: 'Prices' }]);
  expect(await (await fetch(documents[0]!.textUrl)).text()).toBe('# Prices\nCafé');
});
