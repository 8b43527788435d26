import { addDays, getBusinessDate } from '../domain/isoDate';
import {
  createBill,
  getBillLineField,
  incrementDigit,
  openBillScanner,
  openPayBill,
} from './flows/bills';
import { confirmPayment, getStatementRow, openStatement, submitAmount } from './flows/outgoing';
import { listOutgoingMovements } from './flows/pixSend';
import { getBusinessNoon } from './flows/transfers';
import { expect, test } from './support/fixtures';

test.use({ merchantOptions: { balanceCents: 50_000 } });

// A bill's lookup expires at midnight.
test.beforeEach(({ device }) =>
  device.setTime(getBusinessNoon(addDays(getBusinessDate(new Date()), 1))),
);

test('a scanned bank slip reaches the statement', async ({
  signedInPage: page,
  t,
  device,
  merchant,
  simulator,
}) => {
  const { barcode } = await createBill(simulator, 'due');

  await openBillScanner(page, t);
  await device.scanCode(barcode);
  await expect(page.getByText('Due date')).toBeVisible();
  await confirmPayment(page, t, merchant.pin);
  await openStatement(page, t);

  await expect(getStatementRow(page, 'Bill payment')).toContainText('R$250.00');
});

test('a pasted utility bill reaches the statement', async ({
  signedInPage: page,
  t,
  device,
  merchant,
  simulator,
}) => {
  const { digitableLine } = await createBill(simulator, 'utility');
  await openPayBill(page, t);
  await device.setClipboardText(`Linha digitável:\n${digitableLine}\n`);

  await page.getByRole('button', { name: 'Paste' }).click();
  await confirmPayment(page, t, merchant.pin);
  await openStatement(page, t);

  await expect(getStatementRow(page, 'Bill payment')).toContainText('R$187.43');
});

test('a late bill shows its original amount and interest', async ({
  signedInPage: page,
  t,
  simulator,
}) => {
  const { digitableLine } = await createBill(simulator, 'late');
  await openPayBill(page, t);

  await getBillLineField(page, t).fill(digitableLine);

  await expect(page.getByText('This bill is overdue')).toBeVisible();
  await expect(page.getByText('Original amountR$200.00')).toBeVisible();
  await expect(page.getByText('Interest and late fee')).toBeVisible();
});

test('an open bill is paid with the typed amount', async ({
  signedInPage: page,
  t,
  api,
  merchant,
  simulator,
}) => {
  const { digitableLine } = await createBill(simulator, 'open');
  await openPayBill(page, t);

  await getBillLineField(page, t).pressSequentially(digitableLine);
  await submitAmount(page, t, 7_500);
  await confirmPayment(page, t, merchant.pin);

  await expect
    .poll(() => listOutgoingMovements(api))
    .toMatchObject([{ type: 'bill', status: 'completed', amountCents: -7_500 }]);
});

test('a paid bill is refused', async ({ signedInPage: page, t, simulator }) => {
  const { digitableLine } = await createBill(simulator, 'paid');
  await openPayBill(page, t);

  await getBillLineField(page, t).fill(digitableLine);

  await expect(page.getByRole('alert')).toHaveText('This has already been paid.');
});

test('a wrong check digit is named by its block', async ({ signedInPage: page, t, simulator }) => {
  const { digitableLine } = await createBill(simulator, 'due');
  await openPayBill(page, t);

  await getBillLineField(page, t).fill(incrementDigit(digitableLine, 20));

  await expect(page.getByRole('alert')).toContainText('check digit of the second block');
});

test.describe('with the camera denied', () => {
  test.use({ deviceSettings: { cameraPermission: 'denied' } });

  test('the scanner offers typing', async ({ signedInPage: page, t, simulator }) => {
    const { digitableLine } = await createBill(simulator, 'due');
    await openBillScanner(page, t);
    await expect(page.getByText('No access to the camera')).toBeVisible();

    await page.getByRole('button', { name: 'Type the code' }).click();
    await getBillLineField(page, t).fill(digitableLine);

    await expect(page.getByText('R$250.00')).toBeVisible();
  });
});
