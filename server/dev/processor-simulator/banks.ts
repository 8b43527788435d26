import { simulatePayouts, type SimulatedPayout } from './payouts';
import { simulatePixDirectory } from './pixDirectory';
import type { Simulator } from './Simulator';

export interface BankRecords {
  payouts: Map<string, SimulatedPayout>;
}

/** The other banks: where transfers go, and where money for the account comes from. */
export function simulateBanks(simulator: Simulator): BankRecords {
  const payouts = simulatePayouts(simulator);
  simulatePixDirectory(simulator);
  return { payouts };
}
