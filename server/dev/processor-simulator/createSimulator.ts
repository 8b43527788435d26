import type { Dependencies } from '../../src/dependencies';
import { simulateBanks, type BankRecords } from './banks';
import { simulateCards, type SimulatedAuthorization } from './cards';
import { addFaultControls } from './faultControls';
import { addMerchantControls } from './merchantControls';
import { Simulator, type SimulatorOptions } from './Simulator';

/** What the processor has recorded, by reference, for comparison with Tilim's own records. */
export interface ProcessorRecords extends BankRecords {
  authorizations: Map<string, SimulatedAuthorization>;
}

/** Implements docs/processor.md in memory. The control page shows the modules in this order. */
export function createSimulator(
  dependencies: Dependencies,
  options: SimulatorOptions,
): { simulator: Simulator; processorRecords: ProcessorRecords } {
  const simulator = new Simulator(options);
  addMerchantControls(simulator, dependencies);
  addFaultControls(simulator);
  const processorRecords = {
    authorizations: simulateCards(simulator),
    ...simulateBanks(simulator),
  };
  return { simulator, processorRecords };
}
