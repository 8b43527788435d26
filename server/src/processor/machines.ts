import { z } from 'zod';
import { CARD_FUNDINGS } from '../../../domain/saleMethods';
import { incomingPaymentSchema } from './charges';
import type { ProcessorClient } from './client';

const machineDetailsSchema = z.object({ model: z.string(), serialNumber: z.string() });
export type MachineDetails = z.infer<typeof machineDetailsSchema>;

export const machineSaleEventSchema = incomingPaymentSchema.extend({
  machineReference: z.uuid(),
  cardFunding: z.enum(CARD_FUNDINGS),
  installments: z.int().positive(),
});
export type MachineSaleEvent = z.output<typeof machineSaleEventSchema>;

export interface PairingRequest {
  reference: string;
  merchantId: string;
  pairingCode: string;
}

/** Returns null when no unpaired machine shows `pairingCode`. */
export function createPairing(
  processor: ProcessorClient,
  request: PairingRequest,
): Promise<MachineDetails | null> {
  return processor.sendRequest('/pairings', request, machineDetailsSchema.nullable());
}

/** Ends the pairing `reference`, also when its request has yet to arrive. */
export async function voidPairing(processor: ProcessorClient, reference: string): Promise<void> {
  await processor.sendRequest('/pairings/void', { reference }, z.null());
}
