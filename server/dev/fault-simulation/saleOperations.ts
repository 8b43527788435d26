import { setTimeout as sleep } from 'node:timers/promises';
import { addDays, getBusinessDate } from '../../../domain/isoDate';
import type { SaleMethod } from '../../../domain/saleMethods';
import {
  swapMerchants,
  type Operation,
  type OperationContext,
  type PaymentResult,
} from './context';
import { submitPayment } from './payments';
import { REQUEST_TIMEOUT_MS, runControl, sendWithRetries } from './requests';
import { payBill, payPix } from './transferOperations';

type SaleTerms = { method: SaleMethod } & Record<string, unknown>;
type SaleAction = (context: OperationContext, sale: PaymentResult) => Promise<unknown>;

const TYPED_CARD = {
  number: '5555555555554444',
  expiry: '12/30',
  cvv: '737',
  holderName: 'Paulo Nogueira',
};
const TYPED_TERMS: SaleTerms = { method: 'typed', card: TYPED_CARD };
const TAPPED_CARD = { emvData: `5A08${TYPED_CARD.number}` };
const MAX_SETTLEMENT_DELAY_MS = 300;

function drawSaleTerms({ random }: OperationContext): {
  amountCents: number;
  installments: number;
} {
  return { amountCents: random.drawInteger(3_000, 40_000), installments: random.drawInteger(1, 6) };
}

function buildSlipTerms({ clock }: OperationContext): SaleTerms {
  return {
    method: 'slip',
    installments: 1,
    payerName: 'Carla Tavares',
    payerTaxId: '11177788861',
    dueDate: addDays(getBusinessDate(clock.now()), 7),
  };
}

/** Without the delay, the settlement would lock its sales before any concurrent refund arrives. */
async function settleSales({ devServer, merchant, random }: OperationContext): Promise<void> {
  await sleep(random.drawInteger(0, MAX_SETTLEMENT_DELAY_MS));
  await runControl(devServer, '/settle', { merchantId: merchant.id });
}

export const refundSale: SaleAction = (context, sale) =>
  submitPayment(context, `/sales/${sale.id}/refund`, {});

const cancelSale: SaleAction = (context, sale) =>
  sendWithRetries(context, `/sales/${sale.id}/cancel`, {});

const readSale: SaleAction = (context, sale) => sendWithRetries(context, `/sales/${sale.id}`);

const payAtProcessor: SaleAction = ({ devServer }, sale) =>
  runControl(devServer, '/charges/pay', { reference: sale.id });

const payWrongAmount: SaleAction = ({ devServer }, sale) =>
  runControl(devServer, '/charges/pay', { reference: sale.id, amountCents: 1 });

const declineAtProcessor: SaleAction = ({ devServer }, sale) =>
  runControl(devServer, '/charges/decline', { reference: sale.id });

const payFromOtherAccount: SaleAction = async (context, { charge }) => {
  if (charge?.pixCode) {
    await payPix(swapMerchants(context), charge.pixCode);
  } else if (charge?.digitableLine) {
    await payBill(swapMerchants(context), charge.digitableLine);
  }
};

const submitCheckout: SaleAction = async ({ serverUrls, random, counters }, { charge }) => {
  const status = await fetch(random.drawItem(serverUrls) + new URL(String(charge?.url)).pathname, {
    method: 'POST',
    // Buyers have different addresses, or the limit of failed attempts would refuse them all.
    headers: { 'X-Forwarded-For': `192.0.2.${random.drawInteger(1, 254)}` },
    body: new URLSearchParams(TYPED_CARD),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  })
    .then(response => response.text().then(() => response.status))
    .catch(() => 'connection lost');
  counters.incrementCount(`response: checkout page ${status}`);
};

function createSale(
  context: OperationContext,
  terms: SaleTerms,
): Promise<PaymentResult | undefined> {
  const { amountCents, installments } = drawSaleTerms(context);
  return submitPayment(context, '/charges', {
    grossCents: amountCents,
    expectedBuyerTotalCents: amountCents,
    feePassThrough: false,
    installments,
    ...terms,
  });
}

export function createTypedSale(context: OperationContext): Promise<PaymentResult | undefined> {
  return createSale(context, TYPED_TERMS);
}

/** Creates a sale and races two of `actions`, then two of a refund, a settlement and a read. */
async function runSale(
  context: OperationContext,
  terms: SaleTerms,
  actions: SaleAction[],
): Promise<void> {
  const sale = await createSale(context, terms);
  if (!sale) {
    return;
  }
  for (const choices of [actions, [refundSale, settleSales, readSale]]) {
    const runAction = (): Promise<unknown> => context.random.drawItem(choices)(context, sale);
    await Promise.all([runAction(), runAction()]);
  }
}

function sellOnMachine(context: OperationContext): Promise<unknown> {
  const reference = context.merchant.cardMachineId;
  return runControl(context.devServer, '/machines/sell', { reference, ...drawSaleTerms(context) });
}

const CODE_ACTIONS = [
  payAtProcessor,
  payAtProcessor,
  payWrongAmount,
  payFromOtherAccount,
  cancelSale,
];

export const SALE_OPERATIONS: Record<string, Operation> = {
  'typed sale': context => runSale(context, TYPED_TERMS, [readSale]),
  'tap sale': context =>
    runSale(context, { method: 'tap', cardFunding: 'credit', card: TAPPED_CARD }, [readSale]),
  'link sale': context =>
    runSale(context, { method: 'link' }, [submitCheckout, submitCheckout, cancelSale]),
  'slip sale': context => runSale(context, buildSlipTerms(context), CODE_ACTIONS),
  'Pix sale': context => runSale(context, { method: 'pix', installments: 1 }, CODE_ACTIONS),
  'sale sent to a machine': context =>
    runSale(
      context,
      { method: 'machine', cardFunding: 'credit', cardMachineId: context.merchant.cardMachineId },
      [payAtProcessor, declineAtProcessor, cancelSale],
    ),
  'sale started on a machine': sellOnMachine,
  settlement: settleSales,
};
