import { pairCardMachine } from '../../src/features/cardMachines/service';
import type { DevServer } from '../devServer';
import { createSampleMerchant } from '../seed/sampleMerchant';
import type { MerchantGroups, SimulatedMerchant } from './context';
import { runControl } from './requests';

const INITIAL_BALANCE_CENTS = 200_000;
/** As few merchants as the lookup rate limit allows, so that operations compete for their rows. */
const OPERATIONS_PER_MERCHANT = 250;
const MIN_MERCHANT_COUNT = 6;
const BUSINESS_DAY_MERCHANT_COUNT = 2;
/** Covers the TEDs of the longest run. */
const BUSINESS_DAY_BALANCE_CENTS = 100_000_000;

async function createMerchant(
  devServer: DevServer,
  balanceCents: number,
): Promise<SimulatedMerchant> {
  const { dependencies } = devServer;
  const merchant = await createSampleMerchant(dependencies, { balanceCents });
  const { pairingCode } = await runControl<{ pairingCode: string }>(devServer, '/machines', {});
  const machine = await pairCardMachine(dependencies, merchant, { pairingCode, name: 'Counter' });
  return { ...merchant, cardMachineId: machine.id };
}

function createMerchants(
  devServer: DevServer,
  length: number,
  balanceCents: number,
): Promise<SimulatedMerchant[]> {
  return Promise.all(Array.from({ length }, () => createMerchant(devServer, balanceCents)));
}

export async function createMerchantGroups(
  devServer: DevServer,
  operationCount: number,
): Promise<MerchantGroups> {
  const merchantCount = Math.max(
    MIN_MERCHANT_COUNT,
    Math.ceil(operationCount / OPERATIONS_PER_MERCHANT),
  );
  return {
    merchants: await createMerchants(devServer, merchantCount, INITIAL_BALANCE_CENTS),
    businessDayMerchants: await createMerchants(
      devServer,
      BUSINESS_DAY_MERCHANT_COUNT,
      BUSINESS_DAY_BALANCE_CENTS,
    ),
  };
}
