import type { Locator, Page } from '@playwright/test';
import { getMessage, listMessages } from '@receptionist/contract';
import type { TestBusiness } from '../../testing/apiClient';

/** Reports a call that left a message, and gives a way to read that message from the server. */
export async function leaveMessage(owner: TestBusiness, callerName: string, report = {}) {
  const callId = await owner.report({ callerName, message: 'Please ring me.', ...report });
  const { items } = await owner.call(listMessages);
  const { id } = items.find((message) => message.callId === callId)!;
  return { id, onServer: () => owner.call(getMessage, { params: { id } }) };
}

export const rowOf = (page: Page, caller: string) =>
  page.getByRole('button', { name: new RegExp(`^${caller},`) });

export const messagesTab = (page: Page) => page.getByRole('tab', { name: /Messages/ });

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Drags a row and keeps hold of it. A drag in one step is no swipe. */
export async function drag(row: Locator, distance: number) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
}

export async function swipe(row: Locator, direction: 'left' | 'right') {
  await drag(row, direction === 'left' ? -130 : 130);
  await row.page().mouse.up();
}
