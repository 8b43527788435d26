import { z } from 'zod';
import type { PixKey } from '../formats/pixKey';
import { accountHolderSchema, type AccountHolder } from './accountHolder';
import type { ProcessorClient } from './client';

export interface PixKeyCall {
  reference: string;
  merchantId: string;
  pixKey: PixKey;
}

export interface PixKeyRegistration extends PixKeyCall {
  holder: { name: string; taxId: string; branch: string; accountNumber: string };
}

export interface PixKeyConfirmation {
  reference: string;
  merchantId: string;
  code: string;
}

const registrationResultSchema = z.object({
  status: z.enum(['confirmed', 'unconfirmed', 'taken']),
});
export type RegistrationResult = z.infer<typeof registrationResultSchema>;

/** Returns null when the key is not registered. */
export function findPixKeyOwner(
  processor: ProcessorClient,
  request: PixKeyCall,
): Promise<AccountHolder | null> {
  return processor.sendRequest('/pix-keys/lookup', request, accountHolderSchema.nullable());
}

/**
 * Replaces any earlier registration of the key by the same merchant. An e-mail or phone key is
 * `unconfirmed`, and the processor sends a code to it.
 */
export function registerPixKey(
  processor: ProcessorClient,
  request: PixKeyRegistration,
): Promise<RegistrationResult> {
  return processor.sendRequest('/pix-keys', request, registrationResultSchema);
}

/** A wrong or expired `code` leaves the key `unconfirmed`. */
export function submitConfirmationCode(
  processor: ProcessorClient,
  request: PixKeyConfirmation,
): Promise<RegistrationResult> {
  return processor.sendRequest('/pix-keys/confirm', request, registrationResultSchema);
}

export async function unregisterPixKey(
  processor: ProcessorClient,
  reference: string,
): Promise<void> {
  await processor.sendRequest('/pix-keys/void', { reference }, z.unknown());
}
