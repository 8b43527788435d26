import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { apiMock, buildProblem } from '../../support/apiMock';
import { buildAccount, buildMerchant } from '../../support/fixtures';
import { buildNotification, mockNotificationPolls } from '../../support/notifications';
import { renderApp, restartApp, submitSignIn } from '../../support/renderApp';

let server;
beforeEach(() => {
  focusManager.setFocused(true);
  server = mockNotificationPolls();
});

it('displays a notification with its amount and label', async () => {
  const { device } = await renderApp();

  await server.sendUpdate([buildNotification()]);

  expect(device.notifications.displayed).toMatchObject([
    { title: 'Sale paid', body: 'R$289.90 · Linen dress' },
  ]);
});

it('refreshes the screen even when the permission is denied', async () => {
  const device = createFakeDeviceServices({ notificationPermission: 'denied' });
  await renderApp({ device });
  await screen.findByText('R$1,000.00');
  apiMock.onGet('/account').reply(200, buildAccount({ availableCents: 128_990 }));

  await server.sendUpdate([buildNotification()]);

  expect(await screen.findByText('R$1,289.90')).toBeOnTheScreen();
});

it('displays nothing when the permission is denied', async () => {
  const device = createFakeDeviceServices({ notificationPermission: 'denied' });
  await renderApp({ device });

  await server.sendUpdate([buildNotification()]);

  expect(device.notifications.displayed).toEqual([]);
});

it('opens Home for a merchant under review who is approved', async () => {
  apiMock.onGet('/me').reply(200, buildMerchant({ status: 'pending_review' }));
  await renderApp();
  await server.waitForPoll();
  apiMock.onGet('/me').reply(200, buildMerchant());

  await server.sendUpdate([buildNotification({ type: 'application_approved' })]);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it.each([
  ['sale_paid', ['12 new notifications']],
  ['recovery_requested', ['12 new notifications', 'Access recovery requested']],
] as const)('displays a backlog that includes %s as %j', async (type, expectedTitles) => {
  const { device } = await renderApp();

  await server.sendUpdate([buildNotification({ type })], 12);

  expect(device.notifications.displayed.map(({ title }) => title)).toEqual(expectedTitles);
});

it('resumes from its position after a restart', async () => {
  const { device } = await renderApp();
  await server.sendUpdate([buildNotification()]);

  await restartApp(device);

  expect((await server.waitForPoll()).after).toBe(8);
});

it("starts from the server's position after a new sign-in", async () => {
  await renderApp();
  await server.sendUpdate([buildNotification()]);
  const { respond } = await server.waitForPoll();
  await act(async () => respond(buildProblem(401, 'unauthorized')));

  await submitSignIn();

  expect((await server.waitForPoll()).after).toBe(7);
});

it.each([
  ['in the background', (_device, isAvailable) => focusManager.setFocused(isAvailable)],
  ['offline', (device, isAvailable) => device.network.setOnline(isAvailable)],
])('pauses while the app is %s', async (_condition, setAvailable) => {
  const { device } = await renderApp();
  await server.waitForPoll();

  await act(async () => setAvailable(device, false));
  expect(server.listOpenPolls()).toEqual([]);

  await act(async () => setAvailable(device, true));
  expect((await server.waitForPoll()).after).toBe(7);
});

it.each([
  [{ status: 'pending_review' }, 'granted'],
  [{ hasPin: true }, 'granted'],
  [{ hasPin: false }, 'undetermined'],
] as const)('leaves the permission of a merchant with %j %s', async (overrides, expectedStatus) => {
  apiMock.onGet('/me').reply(200, buildMerchant(overrides));

  const { device } = await renderApp();
  await server.waitForPoll();

  await waitFor(() => expect(device.settings.notificationPermission).toBe(expectedStatus));
});
