import type { Dependencies } from '../../src/dependencies';
import { simulateBanks, type BankRecords } from './banks';
import { addBuyerControls } from './buyerControls';
import { simulateCards, type SimulatedAuthorization } from './cards';
import { simulateCharges, type SimulatedCharge } from './charges';
import { addFaultControls } from './faultControls';
import { addMachineSaleControls, simulatePairings, type SimulatedPairings } from './machines';
import { addMerchantControls } from './merchantControls';
import type { SimulatedPayments } from './payments';
import { simulateRefunds, type SimulatedRefund } from './refunds';
import { Simulator, type SimulatorOptions } from './Simulator';
import { reverseChargePayout } from './tilimCharges';

/** What the processor has recorded, by reference, for comparison with Tilim's own records. */
export interface ProcessorRecords extends BankRecords {
  authorizations: Map<string, SimulatedAuthorization>;
  charges: Map<string, SimulatedCharge>;
  payments: SimulatedPayments;
  pairings: SimulatedPairings;
  refunds: Map<string, SimulatedRefund>;
}

/** Implements docs/processor.md in memory. The control page shows the modules in this order. */
export function createSimulator(
  dependencies: Dependencies,
  options: SimulatorOptions,
): { simulator: Simulator; processorRecords: ProcessorRecords } {
  const simulator = new Simulator(options);
  addMerchantControls(simulator, dependencies);
  addFaultControls(simulator);
  const payments: SimulatedPayments = new Map();
  addBuyerControls(simulator, dependencies, payments);
  addMachineSaleControls(simulator, dependencies, payments);
  const processorRecords: ProcessorRecords = {
    payments,
    charges: simulateCharges(simulator),
    pairings: simulatePairings(simulator),
    authorizations: simulateCards(simulator),
    refunds: simulateRefunds(simulator, paymentId =>
      reverseChargePayout(simulator, processorRecords.payouts, paymentId),
    ),
    ...simulateBanks(simulator, dependencies, payments),
  };
  return { simulator, processorRecords };
}
