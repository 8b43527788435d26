import { enterChargeAmount, getChargeButton, listSales } from './flows/charge';
import { pressButton, waitForHeading } from './flows/controls';
import {
  createPairingCode,
  openPaymentSettings,
  pairMachine,
  startTapCounter,
  waitForMachineSale,
} from './flows/inPerson';
import { getSaleRow } from './flows/openCharge';
import { expect, test } from './support/fixtures';

test('a first machine is paired inside Charge, and its sale reaches Sales', async ({
  signedInPage: page,
  t,
  api,
  simulator,
}) => {
  await enterChargeAmount(page, t, 'machine', 12_345);
  await getChargeButton(page, t).click();
  await pressButton(page, 'Pair a machine');
  await page
    .getByRole('textbox', { name: 'Pairing code' })
    .fill(await createPairingCode(simulator));
  await pressButton(page, 'Pair');

  await simulator.runControl('/charges/pay', { reference: await waitForMachineSale(page, t, api) });
  await waitForHeading(page, 'Sale approved');
  await pressButton(page, 'Back to Home');
  await page.getByRole('tab', { name: 'Sales' }).click();

  await expect(
    page.getByRole('button', { name: /Card machine.*R\$123\.45.*Approved/ }),
  ).toBeVisible();
});

test('a charge goes to the chosen one of several machines', async ({
  signedInPage: page,
  t,
  api,
  simulator,
}) => {
  await pairMachine(api, simulator, 'Counter');
  const { id } = await pairMachine(api, simulator, 'Delivery');
  await enterChargeAmount(page, t, 'machine', 500);
  await getChargeButton(page, t).click();

  await page.getByRole('button', { name: 'Delivery' }).click();

  await expect(page.getByText('Sent to Delivery.')).toBeVisible();
  expect(await listSales(api)).toMatchObject([{ charge: { cardMachineId: id } }]);
});

test('a sale started on the machine appears in Sales', async ({
  signedInPage: page,
  api,
  simulator,
}) => {
  const { id } = await pairMachine(api, simulator, 'Counter');

  await simulator.runControl('/machines/sell', { reference: id, amountCents: 7_500 });
  await page.getByRole('tab', { name: 'Sales' }).click();

  await expect(
    page.getByRole('button', { name: /Card machine.*R\$75\.00.*Approved/ }),
  ).toBeVisible();
});

test.describe('a charge that is waiting on the machine', () => {
  let reference: string;

  test.beforeEach(async ({ signedInPage: page, t, api, simulator }) => {
    await pairMachine(api, simulator, 'Counter');
    await enterChargeAmount(page, t, 'machine', 500);
    await getChargeButton(page, t).click();
    reference = await waitForMachineSale(page, t, api);
  });

  test('is canceled, and "New sale" sends the next in 2 taps', async ({ page, t, api, keypad }) => {
    await pressButton(page, 'Cancel charge');
    const getTapCount = await startTapCounter(page);

    await pressButton(page, 'New sale');
    await keypad.enterAmount(700);
    await getChargeButton(page, t).click();

    await waitForMachineSale(page, t, api);
    expect(await getTapCount()).toBe(2);
    expect(await listSales(api)).toMatchObject([{ status: 'pending' }, { status: 'canceled' }]);
  });

  test('ends in the receipt when the approval arrives after the cancellation', async ({
    page,
    simulator,
  }) => {
    await pressButton(page, 'Cancel charge');
    await waitForHeading(page, 'Charge canceled');

    await simulator.runControl('/charges/pay', { reference });

    await expect(page.getByRole('heading', { name: 'Sale approved' })).toBeVisible();
  });

  test('is followed from its sale after a restart', async ({ page, t, device, simulator }) => {
    await device.restartApp();
    await getSaleRow(page, t, 'pending').click();
    await pressButton(page, 'Follow on the card machine');
    await waitForHeading(page, 'Pay on the card machine');

    await simulator.runControl('/charges/pay', { reference });

    await expect(page.getByRole('heading', { name: 'Sale approved' })).toBeVisible();
  });

  test('is sent again after a decline', async ({ page, t, api, simulator }) => {
    await simulator.runControl('/charges/decline', { reference });
    await page.getByText('Pay on the card machine').waitFor({ state: 'detached' });

    await pressButton(page, 'Try another card');

    await waitForMachineSale(page, t, api);
    expect(await listSales(api)).toMatchObject([{ status: 'pending' }, { status: 'declined' }]);
  });
});

test.describe('a paired machine', () => {
  test.beforeEach(async ({ signedInPage: page, t, api, simulator }) => {
    await pairMachine(api, simulator, 'Counter');
    await openPaymentSettings(page, t);
    await page.getByRole('button', { name: 'Card machines Counter · connected' }).click();
    await page.getByRole('button', { name: 'Smart POS' }).click();
  });

  test('is renamed', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Machine name' }).fill('Front desk');
    await pressButton(page, 'Save name');

    await expect(page.getByRole('button', { name: 'Front desk Smart POS' })).toBeVisible();
  });

  test('is removed', async ({ page }) => {
    await pressButton(page, 'Remove machine');
    await pressButton(page, 'Remove');

    await expect(page.getByRole('heading', { name: 'No card machine yet' })).toBeVisible();
  });
});
