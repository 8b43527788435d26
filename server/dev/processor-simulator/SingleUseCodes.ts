import type { SimulatedPayout } from './payouts';

function getSingleUseCode({ request: { destination } }: SimulatedPayout): string | undefined {
  if (destination?.kind === 'bill') {
    return destination.barcode;
  }
  return destination?.kind === 'pix' && destination.isSingleUse ? destination.txid : undefined;
}

/** The barcodes of bills and the txids of dynamic Pix codes, which are payable once by anyone. */
export class SingleUseCodes {
  private readonly payoutByCode = new Map<string, SimulatedPayout>();

  isPaid(code: string): boolean {
    const status = this.payoutByCode.get(code)?.result.status;
    return status === 'pending' || status === 'completed';
  }

  /** Returns false when another payout has paid the code that `payout` pays. */
  reserveCode(payout: SimulatedPayout): boolean {
    const code = getSingleUseCode(payout);
    if (!code) {
      return true;
    }
    if (this.isPaid(code)) {
      return false;
    }
    this.payoutByCode.set(code, payout);
    return true;
  }
}
