import { z } from 'zod';
import { pixKeySchema } from '../../ledger/destination';
import { outgoingRequestSchema, transferAmountSchema } from '../outgoing/schemas';

export const TXID_LENGTH = 24;

export const pixCodeParamsSchema = z.object({ txid: z.hex().length(TXID_LENGTH) });

export const pixCodeRequestSchema = z
  .object({
    pixKeyId: z.uuid().toLowerCase().optional().describe('The oldest confirmed key by default.'),
    amountCents: transferAmountSchema.optional().describe('Omitted for an open amount.'),
    description: outgoingRequestSchema.shape.description,
  })
  .meta({ id: 'PixCodeRequest' });
export type PixCodeRequest = z.infer<typeof pixCodeRequestSchema>;

export const pixReceiveCodeSchema = z
  .object({
    pixCode: z.string(),
    pixKey: pixKeySchema,
    txid: z.string().describe('Identifies the payments of this code.'),
    amountCents: z.int().nullable(),
  })
  .meta({ id: 'PixReceiveCode' });
export type PixReceiveCode = z.infer<typeof pixReceiveCodeSchema>;
