import { postPix } from '../flows/account';
import { createLink } from '../flows/checkout';
import { pressButton } from '../flows/controls';
import {
  openProfileItem,
  receivePix,
  signInOtherDevice,
  submitPasswordChange,
} from '../flows/security';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

test('Profile and credentials', async ({
  signedInPage: page,
  t,
  merchant,
  keypad,
  captureScreen,
}) => {
  await page.getByRole('button', { name: t('profile.title') }).click();
  await captureScreen('profile');
  await page.getByRole('button', { name: t('profile.details.title') }).click();
  await captureScreen('profile-details');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('security.password.title'));
  await captureScreen('security-password');
  await submitPasswordChange(page, t, '', 'short');
  await captureScreen('security-password-invalid');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('security.pin.title'));
  await captureScreen('security-pin');
  await pressButton(page, t('common.continue'));
  await keypad.enterPin(merchant.pin.slice(0, 3));
  await captureScreen('security-pin-current');
  await keypad.pressDigits(merchant.pin.slice(3));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen('security-pin-new');
  await keypad.enterPin('905172');
  await keypad.enterPin('905172');
  await page.getByRole('button', { name: t('deletion.title') }).scrollIntoViewIfNeeded();
  await captureScreen('profile-end');
});

test.describe(() => {
  test.use({ deviceSettings: { isBiometryAccepted: false } });

  test('devices and the lock', async ({
    signedInPage: page,
    t,
    api,
    merchant,
    device,
    captureScreen,
  }) => {
    await signInOtherDevice(api, merchant, 'Samsung Galaxy A55');
    await openProfileItem(page, t, t('security.devices.title'));
    await captureScreen('security-devices');
    await page.getByRole('button', { name: 'Samsung' }).click();
    await captureScreen('security-devices-revoke');
    await page.getByRole('button', { name: t('security.revoke.confirm') }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await captureScreen('security-devices-none');

    await page.getByRole('button', { name: t('common.back') }).click();
    await device.updateSettings({ isBiometryAccepted: true });
    await page.getByRole('switch').click();
    await page.getByRole('switch', { checked: true }).waitFor();
    await device.restartApp();
    await page.getByText(t('security.lockScreen.title')).waitFor();
    await captureScreen('security-lock');
  });
});

test('deletion', async ({ signedInPage: page, t, merchant, keypad, captureScreen }) => {
  await page.route(`${API_URL}/me/deletion-blockers`, route => route.abort());
  await openProfileItem(page, t, t('deletion.title'));
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen('deletion-error');
  await page.unroute(`${API_URL}/me/deletion-blockers`);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await page.getByText(t('deletion.allowed.title')).waitFor();
  await captureScreen('deletion-allowed');
  await page.getByRole('button', { name: t('deletion.submit') }).click();
  await captureScreen('deletion-pin');
  await keypad.enterPin(merchant.pin);
  await page.getByText(t('deletion.done.title')).waitFor();
  await captureScreen('deletion-done');
});

test('a full inbox and every deletion blocker', async ({
  page,
  t,
  api,
  simulator,
  merchant,
  device,
  captureScreen,
}) => {
  const payLink = async (grossCents: number, description?: string) =>
    simulator.runControl('/charges/pay', {
      reference: (await createLink(api, { grossCents, description, installments: 1 })).id,
    });
  await payLink(152_000);
  await simulator.settleSales(merchant.id);
  for (const fault of ['decline', 'pending'] as const) {
    await simulator.queueFault(merchant.id, fault, '/payouts');
    await postPix(api, merchant, 4_800);
  }
  await receivePix(simulator, merchant, 64_000);
  await payLink(28_990, 'Vestido de linho');
  await createLink(api, { grossCents: 15_800 });
  await api.post('/notifications/read', { firstSequenceNumber: 1, lastSequenceNumber: 3 });

  // A cached statement would fill the receipt before its skeleton shows.
  await page.route(/\/movements/, () => undefined);
  await device.launchUntilPolling(merchant);
  const bell = page.getByRole('button', { name: t('notifications.titleWithUnread', { count: 2 }) });
  await bell.waitFor();
  await captureScreen('inbox-bell');
  await bell.click();
  await captureScreen('inbox');
  await device.setOffline(true);
  await captureScreen('inbox-offline');
  await device.setOffline(false);
  await page.getByRole('button', { name: 'Paulo Nogueira' }).click();
  await page.getByRole('progressbar').waitFor();
  await captureScreen('movement-receipt-loading', { isLoading: true });
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();

  await openProfileItem(page, t, t('deletion.title'));
  await page.getByText(t('deletion.refused.title')).waitFor();
  await captureScreen('deletion-refused');
});

test.describe(() => {
  test.use({ deviceSettings: { notificationPermission: 'denied', isBiometryAvailable: false } });

  test('an empty inbox, no biometrics and no connection', async ({
    signedInPage: page,
    t,
    device,
    captureScreen,
  }) => {
    await page.getByRole('button', { name: t('notifications.title') }).click();
    await page.getByText(t('notifications.empty.title')).waitFor();
    await captureScreen('inbox-empty-denied');
    await page.getByRole('button', { name: t('common.back') }).click();

    await page.getByRole('button', { name: t('profile.title') }).click();
    await page.getByText(t('security.biometricLock.unavailable')).scrollIntoViewIfNeeded();
    await captureScreen('profile-no-biometrics');
    await page.route(
      `${API_URL}/sessions`,
      async route => {
        await captureScreen('security-devices-loading', { isLoading: true });
        await device.setOffline(true);
        await route.abort();
      },
      { times: 1 },
    );
    await page.getByRole('button', { name: t('security.devices.title') }).click();
    await page.getByText(t('common.loadFailed')).waitFor();
    await captureScreen('security-devices-offline');
  });
});
