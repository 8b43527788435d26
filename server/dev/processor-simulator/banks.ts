import type { Dependencies } from '../../src/dependencies';
import type { IncomingPix } from '../../src/processor/pixPayments';
import { simulateBills } from './bills';
import { simulateIncomingPix } from './incomingPix';
import type { SimulatedPayments } from './payments';
import { simulatePayouts, UNKNOWN_ACCOUNT_NUMBER, type SimulatedPayout } from './payouts';
import { simulatePixCodes } from './pixCodes';
import { simulatePixDirectory } from './pixDirectory';
import { simulatePixKeyRegistry, type SimulatedPixKey } from './pixKeyRegistry';
import type { Simulator } from './Simulator';
import { SingleUseCodes } from './SingleUseCodes';
import { reportChargePayout } from './tilimCharges';

export interface BankRecords {
  payouts: Map<string, SimulatedPayout>;
  /** Each Pix sent to a Tilim key, by end-to-end ID. Tilim must credit it or return it. */
  incomingPix: Map<string, IncomingPix>;
  pixKeys: Map<string, SimulatedPixKey>;
}

/** The other banks: where transfers go, and where money for the account comes from. */
export function simulateBanks(
  simulator: Simulator,
  dependencies: Dependencies,
  payments: SimulatedPayments,
): BankRecords {
  const singleUseCodes = new SingleUseCodes();
  const incomingPix = simulateIncomingPix(simulator, dependencies.clock);
  const payouts = simulatePayouts(simulator, {
    admitPayout: payout => {
      const { destination } = payout.request;
      if (destination?.kind === 'ted' && destination.accountNumber === UNKNOWN_ACCOUNT_NUMBER) {
        return 'account_not_found';
      }
      return singleUseCodes.reserveCode(payout) ? null : 'already_paid';
    },
    creditPayout: request => reportChargePayout({ simulator, dependencies, payments }, request),
  });
  const pixKeys = simulatePixKeyRegistry(simulator);
  simulatePixDirectory(simulator);
  simulatePixCodes(simulator, dependencies, singleUseCodes);
  simulateBills(simulator, dependencies, singleUseCodes);
  return { payouts, incomingPix, pixKeys };
}
