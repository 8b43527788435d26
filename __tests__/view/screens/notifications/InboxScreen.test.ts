import { screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../../dev/fakes/createFakeDeviceServices';
import { apiMock, getPostedBodies } from '../../../support/apiMock';
import { buildNotification } from '../../../support/notifications';
import { pressButton, renderApp, renderScreen } from '../../../support/renderApp';

function mockUnreadNotification() {
  apiMock
    .onGet('/notifications')
    .reply(200, { items: [buildNotification()], nextCursor: null, unreadCount: 1 });
  apiMock.onPost('/notifications/read').reply(204);
}

it('says what will appear while it is empty', async () => {
  await renderScreen('Inbox');

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

it('opens from the bell, which counts the unread notifications', async () => {
  mockUnreadNotification();
  await renderApp();

  await pressButton('Notifications, 1 unread');

  expect(await screen.findByRole('button', { name: /Sale paid/ })).toHaveTextContent(/New/);
});

it.each([
  [/Sale paid/, { firstSequenceNumber: 8, lastSequenceNumber: 8 }],
  ['Mark all as read', { firstSequenceNumber: 1, lastSequenceNumber: 8 }],
])('marks as read after a press on %s: %j', async (buttonName, expectedRange) => {
  mockUnreadNotification();
  await renderScreen('Inbox');

  await pressButton(buttonName);

  expect(getPostedBodies('/notifications/read')).toEqual([expectedRange]);
});

it('offers the system settings when the permission is denied', async () => {
  const device = createFakeDeviceServices({ notificationPermission: 'denied' });
  await renderScreen('Inbox', undefined, device);

  await pressButton('Turn on');

  expect(device.appSettings.openCount).toBe(1);
});
