import {
  createBill,
  getBillLineField,
  incrementDigit,
  openBillScanner,
  openPayBill,
} from '../flows/bills';
import { confirmPayment } from '../flows/outgoing';
import { test } from '../support/fixtures';

test.use({ merchantOptions: { balanceCents: 248_035 } });

test('Typed bill', async ({ signedInPage: page, t, merchant, simulator, captureScreen }) => {
  const lineField = getBillLineField(page, t);
  const lateBill = await createBill(simulator, 'late');
  const utilityBill = await createBill(simulator, 'utility');
  await openPayBill(page, t);
  await captureScreen('bill-code');
  await lineField.fill(utilityBill.digitableLine.slice(0, 46));
  await captureScreen('bill-code-partial');
  await lineField.fill(incrementDigit(lateBill.digitableLine, 20));
  await page.getByRole('alert').waitFor();
  await captureScreen('bill-code-wrong-digit');

  await lineField.fill(lateBill.digitableLine);
  await page.getByText(t('bills.overdueTitle')).waitFor();
  await captureScreen('bill-review-late');
  await confirmPayment(page, t, merchant.pin);
  await page.getByRole('button', { name: t('common.backToHome') }).waitFor();
  await captureScreen('bill-receipt');
});

test('Utility bill', async ({ signedInPage: page, t, merchant, simulator, captureScreen }) => {
  await openPayBill(page, t);
  await getBillLineField(page, t).fill((await createBill(simulator, 'utility')).digitableLine);
  await page.getByText(t('bills.reviewAmount')).waitFor();
  await captureScreen('bill-review-utility');
  await confirmPayment(page, t, merchant.pin);
  await page.getByText(t('receipt.reference')).scrollIntoViewIfNeeded();
  await captureScreen('bill-receipt-utility');
});

test.describe('with a low balance', () => {
  test.use({ merchantOptions: { balanceCents: 100 } });

  test('Bill review', async ({ signedInPage: page, t, simulator, captureScreen }) => {
    await openPayBill(page, t);
    await getBillLineField(page, t).fill((await createBill(simulator, 'due')).digitableLine);
    await page.getByText(t('errors.insufficient_balance')).waitFor();
    await captureScreen('bill-review-insufficient');
  });
});

test('Scanned bill', async ({ signedInPage: page, t, device, simulator, captureScreen }) => {
  await openBillScanner(page, t);
  await page.getByText(t('bills.scan.hint')).waitFor();
  await captureScreen('bill-scanner');
  await page.evaluate(() => window.fakeDevice.camera.emitError(new Error('camera is in use')));
  await captureScreen('bill-scanner-failed');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await device.scanCode((await createBill(simulator, 'open')).barcode);
  await page.getByText(t('bills.amount')).waitFor();
  await captureScreen('bill-open-amount');
});

test.describe('with the camera denied', () => {
  test.use({ deviceSettings: { cameraPermission: 'denied' } });

  test('Bill scanner', async ({ signedInPage: page, t, device, captureScreen }) => {
    await openBillScanner(page, t);
    await page.getByText(t('camera.deniedTitle')).waitFor();
    await captureScreen('bill-scanner-denied');
    await page.getByRole('button', { name: t('bills.scan.manualEntry') }).click();
    await device.setOffline(true);
    await captureScreen('bill-code-offline');
  });
});
