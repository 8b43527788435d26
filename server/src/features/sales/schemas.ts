import { z } from 'zod';
import { CARD_FUNDINGS, SALE_METHODS } from '../../../../domain/saleMethods';
import { declineReasonSchema } from '../../processor/cards';

export const saleMethodSchema = z.enum(SALE_METHODS).meta({ id: 'SaleMethod' });
export const cardFundingSchema = z.enum(CARD_FUNDINGS).meta({ id: 'CardFunding' });
export const saleStatusSchema = z
  .enum(['pending', 'approved', 'declined', 'paid', 'expired', 'canceled', 'refunded'])
  .meta({ id: 'SaleStatus' });

export const saleParamsSchema = z.object({ saleId: z.uuid() });

const chargeSchema = z
  .object({
    url: z.string().nullable(),
    digitableLine: z.string().nullable().describe('Null until the processor registers the slip.'),
    pixCode: z.string().nullable().describe('Null until the processor registers the Pix sale.'),
    payerName: z.string().nullable(),
    payerTaxId: z.string().nullable(),
    dueDate: z.iso.date().nullable(),
    cardMachineId: z.uuid().nullable(),
    expiresAt: z.date(),
  })
  .meta({ id: 'Charge' });

export const saleSchema = z
  .object({
    id: z.uuid(),
    method: saleMethodSchema,
    status: saleStatusSchema,
    cardFunding: cardFundingSchema.or(z.null()),
    installments: z.int(),
    installmentCents: z.int(),
    lastInstallmentCents: z.int(),
    feePassThrough: z.boolean(),
    rateBasisPoints: z.int(),
    fixedFeeCents: z.int(),
    grossCents: z.int(),
    buyerTotalCents: z.int(),
    feeCents: z.int(),
    netCents: z.int(),
    description: z.string().nullable(),
    cardBrand: z.string().nullable(),
    last4: z.string().nullable(),
    authorizationCode: z.string().nullable(),
    declineReason: declineReasonSchema.or(z.null()),
    processorRef: z.string().nullable(),
    settlementDate: z.iso.date().nullable(),
    settlementId: z.uuid().nullable(),
    refundStatus: z.enum(['pending', 'completed', 'failed']).nullable(),
    refundedAt: z.date().nullable(),
    returnMovementId: z.uuid().nullable().describe('The movement that returns a Pix sale.'),
    paidAt: z.date().nullable(),
    createdAt: z.date(),
    occurredAt: z.date().describe('paidAt, or createdAt while unpaid. Lists are ordered by it.'),
    charge: chargeSchema.or(z.null()),
  })
  .meta({ id: 'Sale' });
export type Sale = z.infer<typeof saleSchema>;
