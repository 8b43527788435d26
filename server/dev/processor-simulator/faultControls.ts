import { faultSchema, queuedFaultSchema, type Fault } from './faults';
import type { Simulator } from './Simulator';

const LABEL_BY_FAULT: Record<Fault, string> = {
  decline: 'Decline or fail',
  pending: 'Leave a transfer or refund pending',
  timeout_after: 'Time out after acting',
  timeout_before: 'Time out before acting',
  error_after: 'Error after acting',
  error_before: 'Error before acting',
};

export function addFaultControls(simulator: Simulator): void {
  simulator.addControl('/faults', queuedFaultSchema, queuedFault => {
    simulator.queuedFaults.push(queuedFault);
  });
  simulator.addSection(() => ({
    title: 'Next payment',
    description: 'Each button changes the outcome of one coming charge, refund or transfer.',
    forms: faultSchema.options.map(fault => ({
      label: LABEL_BY_FAULT[fault],
      path: '/faults',
      values: { fault },
    })),
    rows: simulator.queuedFaults.map(({ fault }) => ({
      label: LABEL_BY_FAULT[fault],
      detail: 'Queued',
    })),
  }));
}
