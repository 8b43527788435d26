import { approveApplication, blockMerchant, rejectApplication } from '../flows/backOffice';
import { fillFields, pressButton } from '../flows/controls';
import {
  buildApplicant,
  fillAddress,
  fillContact,
  fillIdentity,
  openCamera,
  openRegistration,
  takePhoto,
} from '../flows/registration';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

test('the form', async ({ page, t, captureScreen }) => {
  const applicant = buildApplicant();
  await openRegistration(page, t);
  await page.getByRole('radio', { name: t('register.identity.CNPJ.option') }).click();
  await captureScreen('register-company');
  await page.getByRole('radio', { name: t('register.identity.CPF.option') }).click();
  await fillIdentity(page, t, '12345678900');
  await captureScreen('register-invalid-tax-id');
  await pressButton(page, t('common.back'));
  await captureScreen('register-discard');
  await page.getByText(t('register.discard.cancel')).click();

  await fillIdentity(page, t, applicant.taxId);
  await pressButton(page, t('common.continue'));
  await fillContact(page, t, applicant);
  await captureScreen('register-contact');
  await pressButton(page, t('common.continue'));
  await page.getByText(t('register.address.heading')).waitFor();
  await pressButton(page, t('common.continue'));
  await captureScreen('register-address-invalid');
  await fillAddress(page, t);
  await captureScreen('register-address');
});

test('the photos', async ({ page, t, device, simulator, captureScreen }) => {
  await device.launchSignedIn(
    await simulator.createMerchant({ ...buildApplicant(), status: 'draft', pin: null }),
  );
  await page.getByText(t('register.photos.heading')).waitFor();
  await captureScreen('register-photos');

  await device.updateSettings({ cameraPermission: 'denied' });
  await openCamera(page, t, 'id_front');
  await captureScreen('camera-denied');
  await pressButton(page, t('common.close'));
  await device.updateSettings({ cameraPermission: 'granted' });
  await openCamera(page, t, 'id_front');
  await captureScreen('camera-document');
  await page.evaluate(() => window.fakeDevice.camera.emitError(new Error('camera is in use')));
  await captureScreen('camera-failed');
  await pressButton(page, t('common.retry'));
  await pressButton(page, t('camera.takePhoto'));
  await page.getByText(t('camera.reviewHint')).waitFor();
  await captureScreen('camera-review');
  await pressButton(page, t('camera.usePhoto'));
  await page.getByText(t('register.photos.uploaded')).waitFor();

  await page.route(`${API_URL}/documents`, route => route.fulfill({ status: 500 }), { times: 1 });
  await openCamera(page, t, 'id_back');
  await takePhoto(page, t);
  await page.getByText(t('register.photos.failed')).waitFor();
  await page.route(
    `${API_URL}/documents`,
    async route => {
      await captureScreen('register-photos-uploading');
      await route.continue();
    },
    { times: 1 },
  );
  await openCamera(page, t, 'selfie');
  await captureScreen('camera-selfie');
  await takePhoto(page, t);
  await page.getByText(t('register.photos.uploaded'), { exact: true }).nth(1).waitFor();
  await pressButton(page, t('register.photos.resend'));
  await pressButton(page, t('common.continue'));
  await captureScreen('register-review');

  await pressButton(page, t('common.back'));
  await page.getByText(t('register.review.heading')).waitFor({ state: 'detached' });
  await pressButton(page, t('common.back'));
  await captureScreen('status-draft');
});

test('the review', async ({ page, t, device, simulator, captureScreen }) => {
  const merchant = await simulator.createMerchant({
    ...buildApplicant(),
    status: 'pending_review',
    pin: null,
  });
  await device.launchSignedIn(merchant);
  await page.getByText(t('status.underReview.message')).waitFor();
  await captureScreen('status-under-review');

  await rejectApplication(page, merchant.email, 'A foto do documento ficou desfocada.');
  await page.getByText(t('status.rejected.message')).waitFor();
  await captureScreen('status-rejected');
  await pressButton(page, t('status.rejected.action'));
  await captureScreen('register-resubmission');
  await page.getByRole('button', { name: t('register.contact.edit') }).click();
  await captureScreen('register-edit');
  await pressButton(page, t('register.save'));
  await pressButton(page, t('register.review.submit'));
  await page.getByText(t('status.underReview.message')).waitFor();

  await approveApplication(page, merchant.email);
  await page.getByText(t('status.approved.message')).waitFor();
  await captureScreen('status-approved');
  await blockMerchant(page, merchant.email);
  await page.getByText(t('status.blocked.message')).waitFor();
  await captureScreen('status-blocked');
});

test('the deletion of an application', async ({ page, t, device, simulator, captureScreen }) => {
  const applicant = await simulator.createMerchant({ status: 'pending_review', pin: null });
  await device.launchSignedIn(applicant);
  await pressButton(page, t('deletion.title'));
  await captureScreen('deletion-application');
  await fillFields(page, { [t('deletion.password')]: 'wrong password' });
  await pressButton(page, t('deletion.submit'));
  await page.getByText(t('errors.wrong_password')).scrollIntoViewIfNeeded();
  await captureScreen('deletion-application-refused');

  await fillFields(page, { [t('deletion.password')]: applicant.password });
  await pressButton(page, t('deletion.submit'));
  await page.getByText(t('deletion.done.title')).waitFor();
  await captureScreen('deletion-application-done');
});
