import { z } from 'zod';
import { pixKeySchema } from '../../ledger/movement';
import { outgoingRequestSchema } from '../outgoing/schemas';

export const pixLookupRequestSchema = z
  .object({ pixKeyOrCode: z.string().max(1024) })
  .meta({ id: 'PixLookupRequest' });

export const pixLookupSchema = z
  .object({
    lookupId: z.uuid(),
    pixKey: pixKeySchema,
    recipient: z.object({
      name: z.string(),
      maskedTaxId: z.string().nullable(),
      bankName: z.string().nullable(),
    }),
    amountCents: z.int().nullable().describe('Set when the amount cannot be changed.'),
  })
  .meta({ id: 'PixLookup' });
export type PixLookup = z.infer<typeof pixLookupSchema>;

export const pixRequestSchema = outgoingRequestSchema
  .extend({ lookupId: z.uuid() })
  .meta({ id: 'PixRequest' });
export type PixRequest = z.infer<typeof pixRequestSchema>;
