import { act, screen, waitFor } from '@testing-library/react-native';
import { buildNotification, mockNotificationPolls } from '../../support/notifications';
import { renderApp } from '../../support/renderApp';

async function renderWithNotification(overrides = {}, newCount = 1) {
  const server = mockNotificationPolls();
  const app = await renderApp();
  await server.sendUpdate([buildNotification(overrides)], newCount);
  return { ...app, notification: app.device.notifications.displayed[0] };
}

it.each([
  ['sale_paid', { name: 'SaleDetail', params: { saleId: 'subject-1' } }],
  ['sales_settled', { name: 'Settlement', params: { settlementId: 'subject-1' } }],
  ['money_received', { name: 'MovementReceipt', params: { movementId: 'subject-1' } }],
  ['transfer_failed', { name: 'MovementReceipt', params: { movementId: 'subject-1' } }],
  ['recovery_requested', { name: 'RecoveryAlert' }],
])('opens the subject of %s', async (type, expectedRoute) => {
  const { device, navigation, notification } = await renderWithNotification({
    type,
    subjectId: 'subject-1',
  });

  await act(async () => device.notifications.press(notification));

  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

it('opens the inbox from a summary', async () => {
  const { device, navigation, notification } = await renderWithNotification({}, 12);

  await act(async () => device.notifications.press(notification));

  expect(navigation.getCurrentRoute().name).toBe('Inbox');
});

it('opens the subject of a press that launched the app', async () => {
  const { device, notification } = await renderWithNotification();
  screen.unmount();

  device.notifications.press(notification);
  const { navigation } = await renderApp({ device });

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('SaleDetail'));
});

it("ignores another merchant's notification", async () => {
  const { device, navigation, notification } = await renderWithNotification();
  const data = { ...notification.data, merchantId: 'merchant-2' };

  await act(async () => device.notifications.press({ ...notification, data }));

  expect(navigation.getCurrentRoute().name).toBe('Home');
});
