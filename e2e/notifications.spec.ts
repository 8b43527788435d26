import { createPaidSale } from './flows/openCharge';
import { receivePix } from './flows/security';
import { expect, test } from './support/fixtures';

test('a paid sale shows a notification, which opens the sale', async ({
  signedInPage: page,
  api,
  simulator,
}) => {
  await createPaidSale(api, simulator);

  await page.getByRole('log', { name: 'R$289.90 · Vestido de linho' }).click();

  await expect(page.getByRole('heading', { name: 'Sale detail' })).toBeVisible();
  await expect.poll(() => api.get('/notifications')).toMatchObject({ unreadCount: 0 });
});

test('the inbox keeps a notification unread until it is opened', async ({
  signedInPage: page,
  merchant,
  simulator,
}) => {
  await receivePix(simulator, merchant, 7_450);

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  const row = page.getByRole('button', { name: /Money received.*\d\d?:\d\d/ });
  await expect(row).toContainText('New');
  await row.click();
  await page
    .getByRole('button', { name: /^(Back|Close)$/ })
    .last()
    .click();

  await expect(row).not.toContainText('New');
});

test('what happened while the app was closed shows as one summary', async ({
  page,
  merchant,
  simulator,
  device,
}) => {
  await device.launchUntilPolling(merchant);
  await page.goto('about:blank');
  for (const amountCents of [100, 200, 300, 400, 500]) {
    await receivePix(simulator, merchant, amountCents);
  }

  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Notifications, 5 unread' })).toBeVisible();
  await expect
    .poll(() => device.getNotifications())
    .toMatchObject([{ title: '5 new notifications' }]);
});

test('a new session does not replay earlier notifications', async ({
  merchant,
  simulator,
  device,
}) => {
  await receivePix(simulator, merchant, 100);
  await device.launchUntilPolling(merchant);

  await receivePix(simulator, merchant, 200);

  await expect
    .poll(() => device.getNotifications())
    .toMatchObject([{ body: expect.stringContaining('R$2.00') }]);
});

test.describe('with the permission denied', () => {
  test.use({ deviceSettings: { permissionPromptResult: 'denied' } });

  test('no notification shows, and the balance still refreshes', async ({
    page,
    merchant,
    simulator,
    device,
  }) => {
    await device.launchUntilPolling(merchant);

    await receivePix(simulator, merchant, 7_450);

    await expect(page.getByText('R$74.50')).toBeVisible();
    expect(await device.getNotifications()).toEqual([]);
  });
});
