import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { confirmPayment, getStatementRow, openStatement, submitAmount } from './flows/outgoing';
import { listOutgoingMovements, openPixPinSheet } from './flows/pixSend';
import {
  getBusinessNoon,
  getFutureBusinessMonday,
  openTedReview,
  openTransfer,
  searchP2pRecipient,
  TED_HOLDER_NAME,
} from './flows/transfers';
import { expect, test } from './support/fixtures';

test.use({ merchantOptions: { balanceCents: 50_000 } });

/** Goes from the receipt of a new payment to the review of its repetition. */
async function openRepeatReview(page: Page, t: TFunction, recipientName: string): Promise<void> {
  await openStatement(page, t);
  await getStatementRow(page, recipientName).click();
  await page.getByRole('button', { name: 'Send again' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('a Pix is sent again to the same key', async ({
  signedInPage: page,
  t,
  api,
  keypad,
  merchant,
}) => {
  await openPixPinSheet(page, t, 1_000);
  await keypad.enterPin(merchant.pin);

  await openRepeatReview(page, t, 'Carla Tavares');
  await confirmPayment(page, t, merchant.pin);

  const pix = {
    amountCents: -1_000,
    destination: { pixKey: { value: 'carla.tavares@example.com' } },
  };
  await expect.poll(() => listOutgoingMovements(api)).toMatchObject([pix, pix]);
});

test('a TED is sent again to the same account', async ({
  signedInPage: page,
  t,
  api,
  device,
  merchant,
}) => {
  await device.setTime(getBusinessNoon(getFutureBusinessMonday()));
  await openTedReview(page, t, 2_000);
  await confirmPayment(page, t, merchant.pin);

  await openRepeatReview(page, t, TED_HOLDER_NAME);
  await confirmPayment(page, t, merchant.pin);

  const ted = { amountCents: -2_000, destination: { bankCode: '341', accountNumber: '45678-X' } };
  await expect.poll(() => listOutgoingMovements(api)).toMatchObject([ted, ted]);
});

test('a P2P transfer is sent again to the same merchant', async ({
  signedInPage: page,
  t,
  api,
  merchant,
  simulator,
}) => {
  const recipient = await simulator.createMerchant({ legalName: 'Otávio Prado' });
  await openTransfer(page, t, 'p2p');
  await searchP2pRecipient(page, t, recipient.taxId);
  await submitAmount(page, t, 3_000);
  await confirmPayment(page, t, merchant.pin);

  await openRepeatReview(page, t, 'Otávio Prado');
  await confirmPayment(page, t, merchant.pin);

  const transfer = { amountCents: -3_000, destination: { accountId: recipient.accountId } };
  await expect.poll(() => listOutgoingMovements(api)).toMatchObject([transfer, transfer]);
});
