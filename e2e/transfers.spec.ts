import { addDays } from '../domain/isoDate';
import { openAccountTab, postPayment } from './flows/account';
import { pressButton } from './flows/controls';
import { confirmPayment, getStatementRow, openStatement, submitAmount } from './flows/outgoing';
import { listOutgoingMovements } from './flows/pixSend';
import {
  fillTedForm,
  getBusinessNoon,
  getFutureBusinessMonday,
  openTedReview,
  openTransfer,
  searchP2pRecipient,
  TED_HOLDER_NAME,
} from './flows/transfers';
import { expect, test } from './support/fixtures';

const MONDAY = getFutureBusinessMonday();
const SATURDAY = addDays(MONDAY, -2);

test.use({ merchantOptions: { balanceCents: 50_000 } });

/** Goes from Home to the review of a repetition of the payment to `recipientName`. */
async function openRepeatReview(page, t, recipientName) {
  await openAccountTab(page, t);
  await getStatementRow(page, recipientName).click();
  await pressButton(page, 'Send again');
  await pressButton(page, 'Continue');
}

test.describe('P2P', () => {
  test('a transfer by phone reaches both statements', async ({
    signedInPage: page,
    t,
    device,
    merchant,
    simulator,
  }) => {
    const recipient = await simulator.createMerchant({ legalName: 'Otávio Prado' });

    await openTransfer(page, t, 'p2p');
    await searchP2pRecipient(page, t, recipient.phone);
    await submitAmount(page, t, 12_000);
    await confirmPayment(page, t, merchant.pin);
    await openStatement(page, t);
    await expect(getStatementRow(page, 'Otávio Prado')).toContainText('R$120.00');

    await device.launchSignedIn(recipient);
    await page.getByRole('tab', { name: 'Account' }).click();
    await expect(getStatementRow(page, 'Transfer received')).toContainText('R$120.00');
  });

  test('a phone that two accounts share pays the chosen one', async ({
    signedInPage: page,
    t,
    api,
    merchant,
    simulator,
  }) => {
    const { phone } = await simulator.createMerchant({ legalName: 'Otávio Prado' });
    const { accountId } = await simulator.createMerchant({ legalName: 'Lia Prado', phone });
    await openTransfer(page, t, 'p2p');
    await searchP2pRecipient(page, t, phone);

    await page.getByRole('button', { name: 'Lia Prado' }).click();
    await submitAmount(page, t, 3_000);
    await confirmPayment(page, t, merchant.pin);

    await expect
      .poll(() => listOutgoingMovements(api))
      .toMatchObject([{ destination: { accountId } }]);
  });

  test('a transfer is sent again to the same merchant', async ({
    page,
    t,
    api,
    device,
    merchant,
    simulator,
  }) => {
    const { accountId } = await simulator.createMerchant({ legalName: 'Otávio Prado' });
    await postPayment(api, merchant, '/p2p', { amountCents: 3_000, recipientAccountId: accountId });
    await device.launchSignedIn(merchant);

    await openRepeatReview(page, t, 'Otávio Prado');
    await confirmPayment(page, t, merchant.pin);

    const transfer = { amountCents: -3_000, destination: { accountId } };
    await expect.poll(() => listOutgoingMovements(api)).toMatchObject([transfer, transfer]);
  });

  test("the merchant's own tax ID is refused", async ({ signedInPage: page, t, merchant }) => {
    await openTransfer(page, t, 'p2p');

    await searchP2pRecipient(page, t, merchant.taxId);

    await expect(page.getByRole('alert')).toContainText('This is your own account.');
  });
});

test.describe('TED', () => {
  test('inside the window it is sent at once', async ({ page, t, api, device, merchant }) => {
    await device.setTime(getBusinessNoon(MONDAY));
    await device.launchSignedIn(merchant);

    await openTedReview(page, t, 30_000);
    await expect(page.getByText('Now', { exact: true })).toBeVisible();
    await confirmPayment(page, t, merchant.pin);
    await openStatement(page, t);

    await expect(getStatementRow(page, TED_HOLDER_NAME)).toContainText('R$300.00');
    expect(await listOutgoingMovements(api)).toMatchObject([
      {
        status: 'completed',
        destination: {
          bankCode: '341',
          branch: '0123',
          accountNumber: '45678-X',
          accountType: 'savings',
        },
      },
    ]);
  });

  test('acceptance check 11: TED outside banking hours', async ({
    page,
    t,
    api,
    device,
    merchant,
  }) => {
    await device.setTime(getBusinessNoon(SATURDAY));
    await device.launchSignedIn(merchant);

    await openTedReview(page, t, 30_000);
    await expect(page.getByText('It goes out on Monday')).toBeVisible();
    await confirmPayment(page, t, merchant.pin);
    await openStatement(page, t);

    await expect(getStatementRow(page, TED_HOLDER_NAME)).toContainText('Scheduled');
    expect(await listOutgoingMovements(api)).toMatchObject([
      { type: 'ted_out', status: 'pending', scheduledFor: `${MONDAY}T09:30:00.000Z` },
    ]);
  });

  test('canceling a scheduled TED releases its amount', async ({
    page,
    t,
    api,
    device,
    merchant,
  }) => {
    await device.setTime(getBusinessNoon(SATURDAY));
    await device.launchSignedIn(merchant);
    await openTedReview(page, t, 30_000);
    await confirmPayment(page, t, merchant.pin);
    await openStatement(page, t);
    await getStatementRow(page, TED_HOLDER_NAME).click();

    await page.getByRole('button', { name: 'Cancel TED' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel TED' }).click();

    await expect(page.getByRole('heading', { name: 'Payment canceled' })).toBeVisible();
    expect(await api.get('/account')).toMatchObject({ availableCents: 50_000, blockedCents: 0 });
  });

  test('it is sent again to the same account', async ({ page, t, api, device, merchant }) => {
    await device.setTime(getBusinessNoon(MONDAY));
    await device.launchSignedIn(merchant);
    await openTedReview(page, t, 2_000);
    await confirmPayment(page, t, merchant.pin);
    await pressButton(page, 'Back to Home');

    await openRepeatReview(page, t, TED_HOLDER_NAME);
    await confirmPayment(page, t, merchant.pin);

    const ted = { amountCents: -2_000, destination: { bankCode: '341', accountNumber: '45678-X' } };
    await expect.poll(() => listOutgoingMovements(api)).toMatchObject([ted, ted]);
  });

  test('leaving a filled form asks first', async ({ signedInPage: page, t }) => {
    await openTransfer(page, t, 'ted');
    await fillTedForm(page, t);

    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await expect(page.getByRole('dialog', { name: 'Discard this TED?' })).toBeVisible();
  });
});
