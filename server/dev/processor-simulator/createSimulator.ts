import type { Dependencies } from '../../src/dependencies';
import { simulateCards, type SimulatedAuthorization } from './cards';
import { addFaultControls } from './faultControls';
import { addMerchantControls } from './merchantControls';
import { simulatePayouts, type SimulatedPayout } from './payouts';
import { simulatePixDirectory } from './pixDirectory';
import { Simulator, type SimulatorOptions } from './Simulator';

/** What the processor has recorded, by reference, for comparison with Tilim's own records. */
export interface ProcessorRecords {
  authorizations: Map<string, SimulatedAuthorization>;
  payouts: Map<string, SimulatedPayout>;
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
    payouts: simulatePayouts(simulator),
    authorizations: simulateCards(simulator),
  };
  simulatePixDirectory(simulator);
  return { simulator, processorRecords };
}
