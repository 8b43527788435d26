import { requireFound } from '../../src/http/ApiError';
import {
  refundResultSchema,
  type RefundRequest,
  type RefundResult,
} from '../../src/processor/refunds';
import { formatAmount, type ControlForm } from './controlPage';
import type { Fault } from './faults';
import type { Simulator } from './Simulator';

export interface SimulatedRefund {
  request: RefundRequest;
  result: RefundResult;
}

const LISTED_REFUND_COUNT = 10;

function getInitialStatus(fault?: Fault): RefundResult['status'] {
  if (fault === 'decline') {
    return 'failed';
  }
  return fault === 'pending' ? 'pending' : 'completed';
}

function listForms({ reference, status }: RefundResult): ControlForm[] {
  if (status !== 'pending') {
    return [];
  }
  return [
    { label: 'Complete', path: '/refunds', values: { reference, status: 'completed' } },
    { label: 'Fail', path: '/refunds', values: { reference, status: 'failed' } },
  ];
}

/** Refunds any payment ID under any number of references, so the records expose a double refund. */
export function simulateRefunds(
  simulator: Simulator,
  creditPayer: (paymentId: string) => Promise<void>,
): Map<string, SimulatedRefund> {
  const refunds = new Map<string, SimulatedRefund>();

  async function saveRefund(refund: SimulatedRefund): Promise<void> {
    refunds.set(refund.request.reference, refund);
    if (refund.result.status === 'completed') {
      await creditPayer(refund.request.paymentId);
    }
  }

  simulator.addCall('/refunds', async (request: RefundRequest, fault) => {
    const { reference } = request;
    if (!refunds.has(reference)) {
      await saveRefund({ request, result: { reference, status: getInitialStatus(fault) } });
    }
    return refunds.get(reference)?.result;
  });
  simulator.addControl('/refunds', refundResultSchema, async result => {
    const { request } = requireFound(refunds.get(result.reference), `refund ${result.reference}`);
    await saveRefund({ request, result });
    await simulator.sendWebhook('refund.updated', result);
  });
  simulator.addSection(() => ({
    title: 'Refunds',
    description: 'The latest refunds of sales, and payments that Tilim sent back to their payers.',
    rows: [...refunds.values()]
      .slice(-LISTED_REFUND_COUNT)
      .reverse()
      .map(({ request, result }) => ({
        label: formatAmount(request.amountCents),
        detail: `${result.status}, payment ${request.paymentId}`,
        forms: listForms(result),
      })),
  }));
  return refunds;
}
