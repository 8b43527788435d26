import { z } from 'zod';
import { outgoingRequestSchema } from '../outgoing/schemas';

export const p2pLookupRequestSchema = z
  .object({ phoneOrTaxId: z.string().max(200) })
  .meta({ id: 'P2pLookupRequest' });

export const p2pRecipientSchema = z
  .object({
    accountId: z.uuid(),
    name: z.string(),
    tradeName: z.string().nullable(),
    maskedTaxId: z.string(),
  })
  .meta({ id: 'P2pRecipient' });
export type P2pRecipient = z.infer<typeof p2pRecipientSchema>;

export const p2pRequestSchema = outgoingRequestSchema
  .extend({ recipientAccountId: z.uuid() })
  .meta({ id: 'P2pRequest' });
export type P2pRequest = z.infer<typeof p2pRequestSchema>;
