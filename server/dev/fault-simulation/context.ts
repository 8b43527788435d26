import type { DevServer } from '../devServer';
import type { SampleMerchant } from '../seed/sampleMerchant';
import type { Counters } from './Counters';
import type { Random } from './Random';
import type { SharedClock } from './SharedClock';

/** The fields that the simulation reads of a sale or a movement. */
export interface PaymentResult {
  id: string;
  status: string;
  charge?: { url: string | null; pixCode: string | null; digitableLine: string | null } | null;
}

/** Everything that the servers answered for one key, also in responses that were dropped. */
export interface KeyHistory {
  idempotencyKey: string;
  requestCount: number;
  refusalCount: number;
  isCanceled: boolean;
  results: PaymentResult[];
}

export type SimulatedMerchant = SampleMerchant & { cardMachineId: string };

export interface MerchantGroups {
  merchants: SimulatedMerchant[];
  /** No random operation settles their sales, which therefore wait for the servers' jobs. */
  businessDayMerchants: SimulatedMerchant[];
}

export interface Simulation extends MerchantGroups {
  /** Hosts the processor simulator and a connection to the database that is never cut. */
  devServer: DevServer;
  clock: SharedClock;
  serverUrls: string[];
  keyHistories: KeyHistory[];
  counters: Counters;
}

export interface OperationContext extends Simulation {
  random: Random;
  merchant: SimulatedMerchant;
  otherMerchant: SimulatedMerchant;
}

export type Operation = (context: OperationContext) => Promise<unknown>;

export function swapMerchants(context: OperationContext): OperationContext {
  return { ...context, merchant: context.otherMerchant, otherMerchant: context.merchant };
}
