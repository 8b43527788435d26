import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { CARD_FUNDINGS } from '../../../domain/saleMethods';
import type { Database } from '../../src/database/connection';
import type { Dependencies } from '../../src/dependencies';
import type { MachineDetails, PairingRequest } from '../../src/processor/machines';
import type { ControlSection } from './controlPage';
import { createPayment, reportPayment, type SimulatedPayments } from './payments';
import type { Simulator } from './Simulator';

interface SimulatedMachine extends MachineDetails {
  pairingCode: string;
}

/** The machine of each pairing, or null for a refused or voided one. */
export type SimulatedPairings = Map<string, SimulatedMachine | null>;

const saleControlSchema = z.object({
  reference: z.uuid(),
  amountCents: z.coerce.number().int().positive(),
  cardFunding: z.enum(CARD_FUNDINGS).default('credit'),
  installments: z.coerce.number().int().positive().default(1),
});

export function createMachineDetails(): MachineDetails {
  return { model: 'Smart POS', serialNumber: `SP${randomInt(10_000_000, 100_000_000)}` };
}

export function simulatePairings(simulator: Simulator): SimulatedPairings {
  const pairings: SimulatedPairings = new Map();
  const unpairedMachineByCode = new Map<string, SimulatedMachine>();

  function addMachine(): SimulatedMachine {
    const pairingCode = String(randomInt(100_000, 1_000_000));
    const machine = { ...createMachineDetails(), pairingCode };
    unpairedMachineByCode.set(pairingCode, machine);
    return machine;
  }

  addMachine();
  simulator.addCall('/pairings', ({ reference, pairingCode }: PairingRequest) => {
    if (!pairings.has(reference)) {
      pairings.set(reference, unpairedMachineByCode.get(pairingCode) ?? null);
      unpairedMachineByCode.delete(pairingCode);
    }
    return pairings.get(reference);
  });
  simulator.addCall('/pairings/void', ({ reference }: { reference: string }) => {
    const machine = pairings.get(reference);
    if (machine) {
      unpairedMachineByCode.set(machine.pairingCode, machine);
    }
    pairings.set(reference, null);
  });
  simulator.addControl('/machines', z.object({}), addMachine);
  simulator.addSection(() => ({
    title: 'Unpaired card machines',
    description: 'Type the code in the app to pair the machine.',
    forms: [{ label: 'Switch on another machine', path: '/machines' }],
    rows: [...unpairedMachineByCode.values()].map(({ pairingCode, model, serialNumber }) => ({
      label: pairingCode,
      detail: `${model} ${serialNumber}`,
    })),
  }));
  return pairings;
}

async function buildPairedMachineSection(database: Database): Promise<ControlSection> {
  const machines = await database
    .selectFrom('cardMachines')
    .selectAll()
    .where('status', '=', 'paired')
    .orderBy('id', 'desc')
    .execute();
  return {
    title: 'Paired card machines',
    description: 'Start a credit sale on the machine. A sale sent from the app is under Charges.',
    rows: machines.map(({ id, name, model, serialNumber }) => ({
      label: name,
      detail: `${model} ${serialNumber}`,
      forms: [
        {
          label: 'Sell',
          path: '/machines/sell',
          values: { reference: id },
          inputs: [
            { name: 'amountCents', label: 'Amount in cents', defaultValue: '7500' },
            { name: 'installments', label: 'Installments', defaultValue: '1' },
          ],
        },
      ],
    })),
  };
}

/** Paired machines are read from Tilim's database, so they keep selling after a restart. */
export function addMachineSaleControls(
  simulator: Simulator,
  { database, clock }: Dependencies,
  payments: SimulatedPayments,
): void {
  simulator.addControl('/machines/sell', saleControlSchema, ({ reference, ...terms }) => {
    const payment = createPayment('machine', terms.amountCents, clock.now());
    return reportPayment(simulator, payments, {
      type: 'machine.sale_approved',
      data: { ...terms, ...payment, machineReference: reference },
    });
  });
  simulator.addSection(() => buildPairedMachineSection(database));
}
