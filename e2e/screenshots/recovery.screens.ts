import { approveRecovery } from '../flows/backOffice';
import { fillFields, pressButton } from '../flows/controls';
import { openPixPinSheet } from '../flows/pixSend';
import { createRecoveryRequest, fillRecoveryForm } from '../flows/recovery';
import { takePhoto } from '../flows/registration';
import { test } from '../support/fixtures';

const THREE_DAYS_MS = 3 * 24 * 60 * 60_000;

test.use({ merchantOptions: { balanceCents: 50_000 } });

test('the phone that asks', async ({ page, t, merchant, device, captureScreen }) => {
  await fillRecoveryForm(page, t, merchant);
  await captureScreen('recovery-request');
  await pressButton(page, t('recovery.request.submit'));
  await captureScreen('recovery-selfie');
  await takePhoto(page, t);
  await page.getByText(t('recovery.pending.sent')).waitFor();
  await captureScreen('recovery-pending');
  await pressButton(page, t('recovery.withdraw.action'));
  await captureScreen('recovery-withdraw');

  await approveRecovery(page, merchant.email);
  await device.restartApp();
  await page.getByText(t('recovery.approved.title')).waitFor();
  await captureScreen('recovery-welcome');
  await pressButton(page, t('recovery.view'));
  await fillFields(page, { [t('recovery.approved.password')]: 'a new password' });
  await captureScreen('recovery-password');
  await pressButton(page, t('common.continue'));
  await captureScreen('recovery-pin');

  await device.setTime(new Date(Date.now() + THREE_DAYS_MS));
  await device.restartApp();
  await pressButton(page, t('welcome.signIn'));
  await captureScreen('recovery-sign-in');
  await pressButton(page, t('signIn.forgotPassword'));
  await page.getByText(t('recovery.expired.title')).waitFor();
  await captureScreen('recovery-expired');
});

test('a signed-in phone', async ({ page, t, merchant, device, captureScreen }) => {
  await createRecoveryRequest(page, merchant);
  await device.launchSignedIn(merchant);
  await page.getByText(t('recovery.alert.banner')).waitFor();
  await captureScreen('recovery-home');
  await pressButton(page, t('recovery.alert.review'));
  await captureScreen('recovery-alert');
  await pressButton(page, t('recovery.alert.cancel'));
  await page.getByText(t('recovery.alert.emptyTitle')).waitFor();
  await captureScreen('recovery-alert-empty');

  await device.restartApp();
  await openPixPinSheet(page, t, 1_000);
  await captureScreen('recovery-pin-sheet');
});
