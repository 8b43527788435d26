import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { KeyHistory, OperationContext, PaymentResult } from './context';
import { MAX_ATTEMPTS, RETRY_DELAY_MS, sendRequest, type Outcome } from './requests';

interface Payment {
  path: string;
  listPath: '/sales' | '/movements';
  body: object;
  history: KeyHistory;
}

type PaymentOutcome = Outcome<PaymentResult>;

const DROPPED_RESPONSE_PERCENTAGE = 12;
const DUPLICATED_REQUEST_PERCENTAGE = 10;
const DELAYED_REQUEST_PERCENTAGE = 10;
const MAX_REQUEST_DELAY_MS = 600;

async function sendPayment(
  context: OperationContext,
  { path, body, history }: Payment,
): Promise<PaymentOutcome> {
  history.requestCount++;
  const outcome = await sendRequest<PaymentResult>(context, path, body);
  if (outcome.kind === 'success') {
    history.results.push(outcome.body);
  } else if (outcome.kind === 'refusal') {
    history.refusalCount++;
  }
  if (context.random.drawBoolean(DROPPED_RESPONSE_PERCENTAGE)) {
    context.counters.incrementCount('fault: response dropped');
    return { kind: 'unknown' };
  }
  return outcome;
}

async function findPayment(
  context: OperationContext,
  { listPath, history }: Payment,
): Promise<PaymentOutcome> {
  const path = `${listPath}?idempotencyKey=${history.idempotencyKey}`;
  const outcome = await sendRequest<{ items: PaymentResult[] }>(context, path);
  const [result] = outcome.kind === 'success' ? outcome.body.items : [];
  if (!result) {
    return { kind: 'unknown' };
  }
  history.results.push(result);
  return { kind: 'success', body: result };
}

async function cancelPayment(context: OperationContext, payment: Payment): Promise<PaymentOutcome> {
  const path = `/idempotency-keys/${payment.history.idempotencyKey}/cancel`;
  const outcome = await sendRequest<{ canceled: boolean }>(context, path, {});
  if (outcome.kind !== 'success' || !outcome.body.canceled) {
    return findPayment(context, payment);
  }
  payment.history.isCanceled = true;
  return { kind: 'refusal' };
}

/** Uses the app's three means against an unknown outcome: find by key, send again and cancel. */
async function resolveOutcome(
  context: OperationContext,
  payment: Payment,
  firstOutcome: PaymentOutcome,
): Promise<PaymentResult | undefined> {
  let outcome = firstOutcome;
  for (let attempt = 1; outcome.kind === 'unknown' && attempt <= MAX_ATTEMPTS; attempt++) {
    await sleep(RETRY_DELAY_MS);
    const runStep = context.random.drawItem([findPayment, sendPayment, sendPayment, cancelPayment]);
    outcome = await runStep(context, payment);
  }
  return outcome.kind === 'success' ? outcome.body : undefined;
}

async function deliverPayment(
  context: OperationContext,
  payment: Payment,
): Promise<PaymentResult | undefined> {
  const { random, counters } = context;
  if (random.drawBoolean(DELAYED_REQUEST_PERCENTAGE)) {
    counters.incrementCount('fault: request delayed');
    const [result] = await Promise.all([
      resolveOutcome(context, payment, { kind: 'unknown' }),
      sleep(random.drawInteger(0, MAX_REQUEST_DELAY_MS)).then(() => sendPayment(context, payment)),
    ]);
    return result;
  }
  if (random.drawBoolean(DUPLICATED_REQUEST_PERCENTAGE)) {
    counters.incrementCount('fault: request duplicated');
    const [outcome] = await Promise.all([
      sendPayment(context, payment),
      sendPayment(context, payment),
    ]);
    return resolveOutcome(context, payment, outcome);
  }
  return resolveOutcome(context, payment, await sendPayment(context, payment));
}

/** Submits `terms` under a new idempotency key. Returns undefined when no result became known. */
export function submitPayment(
  context: OperationContext,
  path: string,
  terms: object,
): Promise<PaymentResult | undefined> {
  const idempotencyKey = randomUUID();
  const history = {
    idempotencyKey,
    requestCount: 0,
    refusalCount: 0,
    isCanceled: false,
    results: [],
  };
  context.keyHistories.push(history);
  return deliverPayment(context, {
    path,
    listPath: /^\/(charges|sales)/.test(path) ? '/sales' : '/movements',
    // The description ties a sale to its key independently of the table of keys.
    body: { ...terms, idempotencyKey, description: idempotencyKey, pin: context.merchant.pin },
    history,
  });
}
