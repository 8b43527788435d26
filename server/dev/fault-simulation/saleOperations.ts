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

type SaleAction = (context: OperationContext, sale: PaymentResult) => Promise<unknown>;

const TYPED_CARD = {
  number: '5555555555554444',
  expiry: `12/${new Date().getFullYear() + 2}`,
  cvv: '737',
  holderName: 'Paulo Nogueira',
};
const TAPPED_CARD = { emvData: `5A08${TYPED_CARD.number}` };
const SLIP_TERMS = {
  payerName: 'Carla Tavares',
  payerTaxId: '11177788861',
  dueDate: addDays(getBusinessDate(new Date()), 7),
};

function drawSaleTerms({ random }: OperationContext): {
  amountCents: number;
  installments: number;
} {
  return { amountCents: random.drawInteger(3_000, 40_000), installments: random.drawInteger(1, 6) };
}

function settleSales({ devServer, merchant }: OperationContext): Promise<unknown> {
  return runControl(devServer, '/settle', { merchantId: merchant.id });
}

const refundSale: SaleAction = (context, sale) =>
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

/** Creates a sale and races two of `actions`, then two of a refund, a settlement and a read. */
async function runSale(
  context: OperationContext,
  terms: { method: SaleMethod } & Record<string, unknown>,
  actions: SaleAction[],
): Promise<void> {
  const { amountCents, installments } = drawSaleTerms(context);
  const sale = await submitPayment(context, '/charges', {
    grossCents: amountCents,
    expectedBuyerTotalCents: amountCents,
    feePassThrough: false,
    installments,
    ...terms,
  });
  if (!sale) {
    return;
  }
  for (const choices of [actions, [refundSale, settleSales, readSale, readSale]]) {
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
  'typed sale': context => runSale(context, { method: 'typed', card: TYPED_CARD }, [readSale]),
  'tap sale': context =>
    runSale(context, { method: 'tap', cardFunding: 'credit', card: TAPPED_CARD }, [readSale]),
  'link sale': context =>
    runSale(context, { method: 'link' }, [submitCheckout, submitCheckout, cancelSale]),
  'slip sale': context =>
    runSale(context, { method: 'slip', installments: 1, ...SLIP_TERMS }, CODE_ACTIONS),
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
