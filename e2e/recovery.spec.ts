import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { approveRecovery } from './flows/backOffice';
import { fillFields, pressButton } from './flows/controls';
import { openPixPinSheet } from './flows/pixSend';
import { createRecoveryRequest, fillRecoveryForm } from './flows/recovery';
import { buildApplicant, takePhoto } from './flows/registration';
import { expect, test } from './support/fixtures';
import { Keypad } from './support/Keypad';

const NEW_PIN = '135790';

async function sendSelfie(page: Page, t: TFunction) {
  await pressButton(page, 'Take the selfie');
  await takePhoto(page, t);
  await page.getByRole('heading', { name: 'Recovery under review' }).waitFor();
}

async function setNewCredentials(page: Page) {
  const keypad = new Keypad(page);
  await fillFields(page, { 'New password': 'a new password' });
  await pressButton(page, 'Continue');
  await keypad.enterPin(NEW_PIN);
  await keypad.enterPin(NEW_PIN);
}

test.use({ merchantOptions: { balanceCents: 10_000 } });

test('"Forgot password" survives a restart and signs in only this phone', async ({
  page,
  t,
  merchant,
  device,
  api,
}) => {
  await fillRecoveryForm(page, t, merchant);
  await sendSelfie(page, t);

  await device.restartApp();
  await approveRecovery(page, merchant.email);
  await pressButton(page, 'View');
  await setNewCredentials(page);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(api.get('/me')).rejects.toThrow('unauthorized');
});

test('"Forgot PIN" replaces a locked PIN', async ({ signedInPage: page, t, merchant, keypad }) => {
  await openPixPinSheet(page, t, 1_000);
  for (const wrongPin of ['000001', '000002', '000003']) {
    await keypad.enterPin(wrongPin);
  }
  await expect(page.getByRole('timer')).toBeVisible();

  await pressButton(page, 'Forgot PIN');
  await sendSelfie(page, t);
  await approveRecovery(page, merchant.email);
  await setNewCredentials(page);
  await openPixPinSheet(page, t, 1_000);
  await keypad.enterPin(NEW_PIN);

  await expect(page.getByRole('heading', { name: 'Pix sent' })).toBeVisible();
});

test('a signed-in phone is alerted and cancels the request', async ({
  signedInPage: page,

  merchant,
  api,
}) => {
  await expect(page.getByText('R$100.00')).toBeVisible();

  await createRecoveryRequest(page, merchant);
  await pressButton(page, 'Review');
  await pressButton(page, "It wasn't me: cancel");

  await expect(page.getByRole('heading', { name: 'No open requests' })).toBeVisible();
  expect(await api.get('/recovery-requests')).toEqual({ items: [] });
});

test('a request for an unknown account waits like any other, and can be withdrawn', async ({
  page,
  t,
}) => {
  await fillRecoveryForm(page, t, buildApplicant());
  await sendSelfie(page, t);

  await pressButton(page, 'Cancel request');
  await pressButton(page, 'Yes, cancel');

  await expect(page.getByRole('heading', { name: "Let's confirm it's you" })).toBeVisible();
});
