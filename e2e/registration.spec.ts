import { randomUUID } from 'node:crypto';
import { approveApplication, blockMerchant, rejectApplication } from './flows/backOffice';
import { fillFields, pressButton, waitForHeading } from './flows/controls';
import {
  buildApplicant,
  fillIdentity,
  openCamera,
  openRegistration,
  submitDetails,
  takeDocumentPhotos,
} from './flows/registration';
import { createSale } from './flows/sales';
import { submitSignIn } from './flows/signIn';
import { ApiClient } from './support/ApiClient';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

test('acceptance check 1: registration review', async ({ page, t, request }) => {
  const applicant = buildApplicant();

  await submitDetails(page, t, applicant);
  await takeDocumentPhotos(page, t);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send for review');

  await expect(page.getByRole('heading', { name: 'Under review' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^(Sign out|Delete account)$/ })).toHaveCount(2);
  const { token } = await new ApiClient(request).post<{ token: string }>('/auth/login', applicant);
  const api = new ApiClient(request, token);
  const transfer = {
    idempotencyKey: randomUUID(),
    pin: '135790',
    amountCents: 100,
    lookupId: randomUUID(),
    recipientAccountId: randomUUID(),
    bankCode: '341',
    branch: '0123',
    accountNumber: '45678-9',
    accountType: 'checking',
    holderName: 'Joana Ribeiro',
    holderTaxId: '52998224725',
  };
  for (const path of ['/pix', '/ted', '/p2p', '/bills/pay']) {
    await expect(api.post(path, transfer)).rejects.toThrow('merchant_not_active');
  }
  await expect(createSale(api, { grossCents: 1_000 })).rejects.toThrow('merchant_not_active');
});

test('acceptance check 2: invalid tax ID', async ({ page, t }) => {
  await openRegistration(page, t);

  await fillIdentity(page, t, '12345678900');

  await expect(page.getByText('Invalid CPF. Check the numbers.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a taken e-mail returns to its field', async ({ page, t, merchant }) => {
  await submitDetails(page, t, { ...buildApplicant(), email: merchant.email });

  await expect(page.getByText('This e-mail already has an account.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeFocused();
});

test('a blocked account leaves Home at once', async ({ signedInPage: page, merchant }) => {
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await blockMerchant(page, merchant.email);

  await expect(page.getByRole('heading', { name: 'Account blocked' })).toBeVisible();
});

test.describe('a draft', () => {
  test.use({ merchantOptions: { status: 'draft', pin: null } });

  test('resumes at the missing photos after a sign-in', async ({
    signedInPage: page,
    t,
    merchant,
  }) => {
    await takeDocumentPhotos(page, t, ['id_front']);
    await expect(page.getByRole('button', { name: 'Front of your ID Sent' })).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Sign out');

    await pressButton(page, 'Sign in');
    await submitSignIn(page, t, merchant);
    await takeDocumentPhotos(page, t, ['id_back', 'selfie']);
    await pressButton(page, 'Continue');
    await pressButton(page, 'Send for review');

    await expect(page.getByRole('heading', { name: 'Under review' })).toBeVisible();
  });

  test('retries a failed upload alone', async ({ signedInPage: page, t }) => {
    let uploadCount = 0;
    await page.route(`${API_URL}/documents`, route => {
      if (route.request().method() !== 'POST') {
        return route.continue();
      }
      uploadCount += 1;
      return uploadCount === 2 ? route.abort() : route.continue();
    });
    await takeDocumentPhotos(page, t);
    await expect(page.getByRole('button', { name: 'Back of your ID Not sent' })).toBeVisible();

    await pressButton(page, 'Resend');

    await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
    expect(uploadCount).toBe(4);
  });

  test.describe('without camera access', () => {
    test.use({ deviceSettings: { permissionPromptResult: 'denied' } });

    test('takes its photo from the gallery', async ({ signedInPage: page, t, api }) => {
      await openCamera(page, t, 'id_front');
      await expect(page.getByText('No access to the camera')).toBeVisible();

      await pressButton(page, 'Choose from gallery');
      await pressButton(page, 'Use this photo');

      await expect(page.getByRole('button', { name: 'Front of your ID Sent' })).toBeVisible();
      expect(await api.get('/documents')).toMatchObject({ items: [{ kind: 'id_front' }] });
    });
  });
});

test.describe('an application under review', () => {
  test.use({ merchantOptions: { status: 'pending_review', pin: null } });

  test('is corrected and sent again after a rejection', async ({
    signedInPage: page,
    t,
    merchant,
    api,
  }) => {
    await expect(page.getByRole('heading', { name: 'Under review' })).toBeVisible();
    await rejectApplication(page, merchant.email, 'The name differs from the ID.');
    await expect(
      page.getByRole('status').getByText('The name differs from the ID.').first(),
    ).toBeVisible();

    await pressButton(page, 'Correct and resend');
    await page.getByRole('button', { name: 'Edit identification' }).click();
    await fillFields(page, { 'Full name': 'Marina Souza' });
    await pressButton(page, 'Save');
    await takeDocumentPhotos(page, t, ['id_front']);
    await pressButton(page, 'Send for review');

    await expect(page.getByRole('heading', { name: 'Under review' })).toBeVisible();
    expect(await api.get('/me')).toMatchObject({
      legalName: 'Marina Souza',
      taxId: merchant.taxId,
    });
  });

  test('gets its result as a notification', async ({ signedInPage: page, merchant, device }) => {
    await waitForHeading(page, 'Under review');

    await approveApplication(page, merchant.email);

    await expect
      .poll(() => device.getNotifications())
      .toMatchObject([{ title: 'Account approved' }]);
  });

  test('leads to the PIN and Home after an approval', async ({
    signedInPage: page,
    merchant,
    keypad,
  }) => {
    await expect(page.getByRole('heading', { name: 'Under review' })).toBeVisible();

    await approveApplication(page, merchant.email);
    await expect(page.getByRole('heading', { name: 'Account approved!' })).toBeVisible();
    await pressButton(page, 'Create my PIN');
    await keypad.enterPin('135790');
    await keypad.enterPin('135790');

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
});

test('a tax ID taken before the submission returns to its field', async ({
  page,
  device,
  simulator,
  merchant,
}) => {
  await device.launchSignedIn(
    await simulator.createMerchant({ status: 'rejected', taxId: merchant.taxId }),
  );

  await pressButton(page, 'Correct and resend');
  await pressButton(page, 'Send for review');

  await expect(page.getByText('This CPF or CNPJ already has an account.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});
