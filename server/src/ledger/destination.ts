import { z } from 'zod';
import { ACCOUNT_TYPES } from '../../../domain/bankAccounts';

export const pixKeySchema = z.object({
  type: z.enum(['cpf', 'cnpj', 'email', 'phone', 'random']).meta({ id: 'PixKeyType' }),
  value: z.string(),
});

export const accountTypeSchema = z.enum(ACCOUNT_TYPES).meta({ id: 'AccountType' });

export const billDetailsSchema = z.object({
  digitableLine: z.string(),
  dueDate: z.iso.date().nullable(),
  faceAmountCents: z.int().nullable().describe('Null when the payer chooses the amount.'),
  interestCents: z.int().describe('Interest and fine for late payment.'),
  discountCents: z.int(),
});

/**
 * Where an outgoing movement goes, or the key at which a Pix arrived. It is stored, so that a
 * payout can be sent again.
 */
export const destinationSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('pix'),
      pixKey: pixKeySchema,
      txid: z.string().optional().describe("The recipient's identifier of the paid Pix code."),
      isSingleUse: z.boolean().optional().describe('True for a dynamic code.'),
    }),
    z.object({ kind: z.literal('pixReturn'), originalEndToEndId: z.string() }),
    z.object({
      kind: z.literal('ted'),
      bankCode: z.string(),
      branch: z.string(),
      accountNumber: z.string(),
      accountType: accountTypeSchema,
      holderName: z.string(),
      holderTaxId: z.string(),
    }),
    z.object({ kind: z.literal('p2p'), accountId: z.uuid() }),
    billDetailsSchema.extend({ kind: z.literal('bill'), barcode: z.string() }),
  ])
  .meta({ id: 'Destination' });
export type Destination = z.infer<typeof destinationSchema>;
export type PixDestination = Extract<Destination, { kind: 'pix' }>;
