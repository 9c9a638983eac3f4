import { expect, openApp, test, watchDialer } from './support/fixtures';
import { button, leaveMessage, messagesTab, rowOf, swipe } from './support/messages';

test('opening a message marks it read, and the badge falls by one', async ({ page, owner }) => {
  const ana = await leaveMessage(owner, 'Ana');
  await leaveMessage(owner, 'Ben');
  await openApp(page, owner, 'messages');
  await expect(messagesTab(page)).toHaveAccessibleName('Messages, 2 unread');
  await rowOf(page, 'Ana').click();
  await expect(button(page, 'Mark unread')).toBeVisible();
  await page.goBack();
  await expect(rowOf(page, 'Ana')).not.toHaveAccessibleName(/Unread/);
  await expect(messagesTab(page)).toHaveAccessibleName('Messages, 1 unread');
  await expect.poll(ana.onServer).toMatchObject({ isRead: true, isDone: false });
});

test("Callback dials the caller's number, and records who rang", async ({ page, owner }) => {
  const ana = await leaveMessage(owner, 'Ana');
  const dialled = await watchDialer(page);
  await openApp(page, owner, `messages/${ana.id}`);
  await button(page, 'Callback').click();
  await expect.poll(() => dialled).toEqual(['tel:+14155550132']);
  await expect(page.getByText(/^Called back by Test Owner, /)).toBeVisible();
  await expect.poll(ana.onServer).toMatchObject({ calledBack: { name: 'Test Owner' } });
});

test('a swipe can be undone, and does not open the message', async ({ page, owner }) => {
  const ana = await leaveMessage(owner, 'Ana');
  await openApp(page, owner, 'messages');
  await swipe(rowOf(page, 'Ana'), 'right');
  await expect(rowOf(page, 'Ana')).not.toHaveAccessibleName(/Unread/);
  await button(page, 'Undo').click();
  await swipe(rowOf(page, 'Ana'), 'left');
  await expect.poll(ana.onServer).toMatchObject({ isRead: false, isFlagged: true });
  await expect(page).toHaveURL(/messages$/);
});
