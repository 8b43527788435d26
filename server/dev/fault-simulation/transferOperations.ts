import { OWNER_BY_PIX_KEY } from '../processor-simulator/pixDirectory';
import {
  swapMerchants,
  type Operation,
  type OperationContext,
  type PaymentResult,
} from './context';
import { submitPayment } from './payments';
import { runControl, sendWithRetries } from './requests';

interface Lookup {
  lookupId: string;
  amountCents: number | null;
}

const EXTERNAL_PIX_KEY = 'carla.tavares@example.com';
const MAX_TRANSFER_CENTS = 60_000;
const REVERSAL_PERCENTAGE = 20;
const TED_CANCELLATION_PERCENTAGE = 40;
const REGISTERED_KEY_PERCENTAGE = 90;

function drawAmountCents({ random }: OperationContext): number {
  return random.drawInteger(1, MAX_TRANSFER_CENTS);
}

/** Plays the receiving bank. Its events do not wait for each other, so they can change order. */
async function updatePayout(
  { devServer, random }: OperationContext,
  movement: PaymentResult | undefined,
): Promise<void> {
  const payout = movement && devServer.processorRecords.payouts.get(movement.id);
  const reference = movement?.id;
  if (payout?.result.status === 'pending') {
    await runControl(devServer, '/payouts', {
      reference,
      status: random.drawItem(['completed', 'failed']),
    });
  }
  if (payout?.result.status === 'completed' && random.drawBoolean(REVERSAL_PERCENTAGE)) {
    await runControl(devServer, '/payouts', { reference, status: 'reversed' });
  }
}

async function payLookup(
  context: OperationContext,
  path: string,
  lookup: Lookup | undefined,
): Promise<void> {
  if (lookup) {
    const terms = {
      lookupId: lookup.lookupId,
      amountCents: lookup.amountCents ?? drawAmountCents(context),
    };
    await updatePayout(context, await submitPayment(context, path, terms));
  }
}

export async function payPix(context: OperationContext, pixKeyOrCode: string): Promise<void> {
  const lookups = await sendWithRetries<{ items: Lookup[] }>(context, '/pix/lookup', {
    pixKeyOrCode,
  });
  await payLookup(context, '/pix', lookups?.items[0]);
}

export async function payBill(context: OperationContext, billCode: string): Promise<void> {
  await payLookup(
    context,
    '/bills/pay',
    await sendWithRetries(context, '/bills/lookup', { billCode }),
  );
}

function sendP2p(context: OperationContext): Promise<unknown> {
  const terms = {
    recipientAccountId: context.otherMerchant.accountId,
    amountCents: drawAmountCents(context),
  };
  return submitPayment(context, '/p2p', terms);
}

export function submitTed(context: OperationContext): Promise<PaymentResult | undefined> {
  const { name, taxId } = OWNER_BY_PIX_KEY[EXTERNAL_PIX_KEY];
  return submitPayment(context, '/ted', {
    amountCents: drawAmountCents(context),
    bankCode: '001',
    branch: '3174',
    accountNumber: '20815-X',
    accountType: 'checking',
    holderName: name,
    holderTaxId: taxId,
  });
}

export function cancelTed(context: OperationContext, { id }: PaymentResult): Promise<unknown> {
  return sendWithRetries(context, `/movements/${id}/cancel`, {});
}

async function sendTed(context: OperationContext): Promise<void> {
  const movement = await submitTed(context);
  if (movement && context.random.drawBoolean(TED_CANCELLATION_PERCENTAGE)) {
    await Promise.all([cancelTed(context, movement), cancelTed(context, movement)]);
  }
  await updatePayout(context, movement);
}

async function payBillTwice(context: OperationContext): Promise<void> {
  const kind = context.random.drawItem(['due', 'late', 'open', 'utility']);
  const { barcode } = await runControl<{ barcode: string }>(context.devServer, '/bills', { kind });
  const secondPayer = context.random.drawItem([context, swapMerchants(context)]);
  await Promise.all([payBill(context, barcode), payBill(secondPayer, barcode)]);
}

async function returnPixTwice(context: OperationContext): Promise<void> {
  const page = await sendWithRetries<{ items: PaymentResult[] }>(
    context,
    '/movements?type=pix_in&limit=1',
  );
  const [receivedPix] = page?.items ?? [];
  if (!receivedPix) {
    return;
  }
  const terms = { source: { type: 'movement', id: receivedPix.id } };
  const returnPix = async (): Promise<void> =>
    updatePayout(context, await submitPayment(context, '/pix/returns', terms));
  await Promise.all([returnPix(), returnPix()]);
}

function receivePix(context: OperationContext): Promise<unknown> {
  const pixKeyOrCode = context.random.drawBoolean(REGISTERED_KEY_PERCENTAGE)
    ? context.merchant.email
    : 'unregistered@example.com';
  return runControl(context.devServer, '/incoming-pix', {
    pixKeyOrCode,
    amountCents: drawAmountCents(context),
  });
}

export const TRANSFER_OPERATIONS: Record<string, Operation> = {
  P2P: sendP2p,
  'P2P in both directions': context =>
    Promise.all([sendP2p(context), sendP2p(swapMerchants(context))]),
  'Pix to a Tilim account': context => payPix(context, context.otherMerchant.email),
  'Pix to another bank': context => payPix(context, EXTERNAL_PIX_KEY),
  'Pix from another bank': receivePix,
  'Pix returned twice at once': returnPixTwice,
  TED: sendTed,
  'bill paid twice at once': payBillTwice,
};
