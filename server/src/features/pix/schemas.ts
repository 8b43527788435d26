import { z } from 'zod';
import { pixKeySchema } from '../../ledger/destination';
import { confirmationSchema, outgoingRequestSchema, recipientSchema } from '../outgoing/schemas';

export const pixLookupRequestSchema = z
  .object({ pixKeyOrCode: z.string().max(1024) })
  .meta({ id: 'PixLookupRequest' });

export const pixRecipientSchema = z
  .object({ pixKey: pixKeySchema, recipient: recipientSchema })
  .meta({ id: 'PixRecipient' });
export type PixRecipient = z.infer<typeof pixRecipientSchema>;

export const pixLookupSchema = z
  .object({
    lookupId: z.uuid(),
    ...pixRecipientSchema.shape,
    amountCents: z.int().nullable().describe('Set when the amount cannot be changed.'),
    description: z.string().nullable().describe("The recipient's message in a Pix code."),
  })
  .meta({ id: 'PixLookup' });
export type PixLookup = z.infer<typeof pixLookupSchema>;

export const pixRequestSchema = outgoingRequestSchema
  .extend({ lookupId: z.uuid() })
  .meta({ id: 'PixRequest' });
export type PixRequest = z.infer<typeof pixRequestSchema>;

export const pixReturnRequestSchema = confirmationSchema
  .extend({
    source: z
      .object({ type: z.enum(['movement', 'sale']), id: z.uuid() })
      .describe('A `pix_in` movement or a paid Pix sale.'),
  })
  .meta({ id: 'PixReturnRequest' });
export type PixReturnRequest = z.infer<typeof pixReturnRequestSchema>;
