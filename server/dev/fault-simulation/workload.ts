import { setTimeout as sleep } from 'node:timers/promises';
import { closeBusinessDay, openBusinessDay } from './businessDays';
import type { OperationContext, SimulatedMerchant, Simulation } from './context';
import { Random } from './Random';
import { SALE_OPERATIONS } from './saleOperations';
import type { ServerCluster } from './ServerCluster';
import { TRANSFER_OPERATIONS } from './transferOperations';

export interface WorkloadOptions {
  operationCount: number;
  seed: string;
}

const OPERATIONS = Object.entries({ ...SALE_OPERATIONS, ...TRANSFER_OPERATIONS });
const CLIENT_COUNT = 48;
const BUSINESS_DAY_CLIENT_COUNT = 16;
const OPERATIONS_PER_OUTAGE = 200;
const MIN_OUTAGE_COUNT = 4;
const OPERATIONS_PER_DAY = 500;
const MIN_DAY_COUNT = 2;
/** The merchants' sessions expire after 90 calendar days. */
const MAX_DAY_COUNT = 50;
const PROGRESS_POLL_INTERVAL_MS = 20;

function createContext(
  simulation: Simulation,
  merchants: SimulatedMerchant[],
  seed: string,
): OperationContext {
  const random = new Random(seed);
  const merchant = random.drawItem(merchants);
  const otherMerchant = random.drawItem(merchants.filter(({ id }) => id !== merchant.id));
  return { ...simulation, random, merchant, otherMerchant };
}

async function runRandomOperation(context: OperationContext): Promise<void> {
  const [name, runOperation] = context.random.drawItem(OPERATIONS);
  context.counters.incrementCount(`operation: ${name}`);
  await runOperation(context);
}

/** Runs the operations, with outages and the ends of business days spread evenly among them. */
export async function runWorkload(
  simulation: Simulation,
  cluster: ServerCluster,
  { operationCount, seed }: WorkloadOptions,
): Promise<void> {
  let startedCount = 0;

  async function runClient(): Promise<void> {
    while (startedCount < operationCount) {
      const operationSeed = `${seed}:operation:${startedCount++}`;
      await runRandomOperation(createContext(simulation, simulation.merchants, operationSeed));
    }
  }

  /** Waits for the time of one of `stepCount` evenly spaced steps, which count from 1. */
  async function waitForStep(stepNumber: number, stepCount: number): Promise<void> {
    while (startedCount < (operationCount * stepNumber) / (stepCount + 1)) {
      await sleep(PROGRESS_POLL_INTERVAL_MS);
    }
  }

  async function causeOutages(): Promise<void> {
    const outageCount = Math.max(
      MIN_OUTAGE_COUNT,
      Math.floor(operationCount / OPERATIONS_PER_OUTAGE),
    );
    for (let index = 1; index <= outageCount; index++) {
      await waitForStep(index, outageCount);
      await (index % 2 === 0 ? cluster.killAndRestartServer() : cluster.cutDatabaseConnections());
    }
  }

  async function advanceBusinessDays(): Promise<void> {
    const dayCount = Math.min(
      MAX_DAY_COUNT,
      Math.max(MIN_DAY_COUNT, Math.floor(operationCount / OPERATIONS_PER_DAY)),
    );
    for (let day = 1; day <= dayCount; day++) {
      const contexts = Array.from({ length: BUSINESS_DAY_CLIENT_COUNT }, (_, index) =>
        createContext(simulation, simulation.businessDayMerchants, `${seed}:day:${day}:${index}`),
      );
      await waitForStep(2 * day - 1, 2 * dayCount);
      await closeBusinessDay(simulation, contexts);
      await waitForStep(2 * day, 2 * dayCount);
      await openBusinessDay(simulation, contexts);
    }
  }

  await Promise.all([
    causeOutages(),
    advanceBusinessDays(),
    ...Array.from({ length: CLIENT_COUNT }, runClient),
  ]);
}
