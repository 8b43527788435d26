import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { apiMock } from '../../support/apiMock';
import { buildMerchant } from '../../support/fixtures';
import { buildNotification, mockNotificationPolls } from '../../support/notifications';
import { renderApp } from '../../support/renderApp';

async function renderWithNotification(overrides = {}, newCount = 1) {
  const server = mockNotificationPolls();
  const device = createFakeDeviceServices({ notificationPermission: 'granted' });
  const app = await renderApp({ device });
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

describe('for a blocked merchant', () => {
  beforeEach(() => {
    apiMock.onGet('/me').reply(200, buildMerchant({ status: 'blocked' }));
  });

  it('opens a recovery request', async () => {
    const { device, navigation, notification } = await renderWithNotification({
      type: 'recovery_requested',
    });

    await act(async () => device.notifications.press(notification));

    expect(navigation.getCurrentRoute().name).toBe('RecoveryAlert');
  });

  it('says when the details of received money can be seen', async () => {
    const { device, notification } = await renderWithNotification({ type: 'money_received' });

    await act(async () => device.notifications.press(notification));

    expect(
      await screen.findByText('You can see the details once your account is unblocked.'),
    ).toBeOnTheScreen();
  });
});

it('returns a rejected merchant to Status, which has the reason', async () => {
  apiMock.onGet('/me').reply(200, buildMerchant({ status: 'rejected' }));
  const { device, navigation, notification } = await renderWithNotification({
    type: 'application_rejected',
  });
  await act(async () => navigation.navigate('DeleteApplication'));

  await act(async () => device.notifications.press(notification));

  expect(navigation.getCurrentRoute().name).toBe('Status');
});
