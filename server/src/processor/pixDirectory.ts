import { z } from 'zod';
import type { PixKey } from '../formats/pixKey';
import type { ProcessorClient } from './client';

const pixKeyOwnerSchema = z.object({ name: z.string(), taxId: z.string(), bankName: z.string() });
export type PixKeyOwner = z.infer<typeof pixKeyOwnerSchema>;

export interface PixKeyLookupRequest {
  reference: string;
  merchantId: string;
  pixKey: PixKey;
}

/** Returns null when the key is not registered. */
export function findPixKeyOwner(
  processor: ProcessorClient,
  request: PixKeyLookupRequest,
): Promise<PixKeyOwner | null> {
  return processor.sendRequest('/pix-keys/lookup', request, pixKeyOwnerSchema.nullable());
}
