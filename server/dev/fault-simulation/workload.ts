import { setTimeout as sleep } from 'node:timers/promises';
import { pairCardMachine } from '../../src/features/cardMachines/service';
import type { DevServer } from '../devServer';
import { createSampleMerchant } from '../seed/sampleMerchant';
import type { SimulatedMerchant, Simulation } from './context';
import { Random } from './Random';
import { runControl } from './requests';
import { SALE_OPERATIONS } from './saleOperations';
import type { ServerCluster } from './ServerCluster';
import { TRANSFER_OPERATIONS } from './transferOperations';

export interface WorkloadOptions {
  operationCount: number;
  seed: string;
}

const OPERATIONS = Object.entries({ ...SALE_OPERATIONS, ...TRANSFER_OPERATIONS });
const CLIENT_COUNT = 48;
const INITIAL_BALANCE_CENTS = 200_000;
/** As few merchants as the lookup rate limit allows, so that operations compete for their rows. */
const OPERATIONS_PER_MERCHANT = 250;
const MIN_MERCHANT_COUNT = 6;
const OPERATIONS_PER_OUTAGE = 200;
const MIN_OUTAGE_COUNT = 4;
const PROGRESS_POLL_INTERVAL_MS = 20;

async function createMerchant(devServer: DevServer): Promise<SimulatedMerchant> {
  const { dependencies } = devServer;
  const merchant = await createSampleMerchant(dependencies, {
    balanceCents: INITIAL_BALANCE_CENTS,
  });
  const { pairingCode } = await runControl<{ pairingCode: string }>(devServer, '/machines', {});
  const machine = await pairCardMachine(dependencies, merchant, { pairingCode, name: 'Counter' });
  return { ...merchant, cardMachineId: machine.id };
}

export function createMerchants(
  devServer: DevServer,
  operationCount: number,
): Promise<SimulatedMerchant[]> {
  const length = Math.max(MIN_MERCHANT_COUNT, Math.ceil(operationCount / OPERATIONS_PER_MERCHANT));
  return Promise.all(Array.from({ length }, () => createMerchant(devServer)));
}

async function runRandomOperation(simulation: Simulation, random: Random): Promise<void> {
  const [name, runOperation] = random.drawItem(OPERATIONS);
  const merchant = random.drawItem(simulation.merchants);
  const otherMerchant = random.drawItem(
    simulation.merchants.filter(({ id }) => id !== merchant.id),
  );
  simulation.counters.incrementCount(`operation: ${name}`);
  await runOperation({ ...simulation, random, merchant, otherMerchant });
}

/** Runs the operations, with database outages and killed servers spread evenly among them. */
export async function runWorkload(
  simulation: Simulation,
  cluster: ServerCluster,
  { operationCount, seed }: WorkloadOptions,
): Promise<void> {
  let startedCount = 0;

  async function runClient(): Promise<void> {
    while (startedCount < operationCount) {
      await runRandomOperation(simulation, new Random(`${seed}:operation:${startedCount++}`));
    }
  }

  async function causeOutages(): Promise<void> {
    const outageCount = Math.max(
      MIN_OUTAGE_COUNT,
      Math.floor(operationCount / OPERATIONS_PER_OUTAGE),
    );
    for (let index = 1; index <= outageCount; index++) {
      while (startedCount < (operationCount * index) / (outageCount + 1)) {
        await sleep(PROGRESS_POLL_INTERVAL_MS);
      }
      await (index % 2 === 0 ? cluster.killAndRestartServer() : cluster.cutDatabaseConnections());
    }
  }

  await Promise.all([causeOutages(), ...Array.from({ length: CLIENT_COUNT }, runClient)]);
}
