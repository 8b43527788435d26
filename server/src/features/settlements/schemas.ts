import { z } from 'zod';
import { isoDateSchema } from '../../http/validation';
import { saleItemsSchema } from '../salesHistory/schemas';

export const settlementParamsSchema = z.object({ settlementId: z.uuid() });
export const receivableParamsSchema = z.object({ settlementDate: isoDateSchema });

const receivableSchema = z.object({
  settlementDate: z.iso.date(),
  saleCount: z.int(),
  netCents: z.int(),
});
export type Receivable = z.infer<typeof receivableSchema>;

export const receivablesSchema = z
  .object({
    saleCount: z.int(),
    netCents: z.int(),
    items: z.array(receivableSchema.meta({ id: 'Receivable' })).describe('Earliest first.'),
  })
  .meta({ id: 'Receivables' });
export type Receivables = z.infer<typeof receivablesSchema>;

const settlementSchema = receivableSchema.extend({
  id: z.uuid(),
  buyerTotalCents: z.int(),
  feeCents: z.int(),
  createdAt: z.date(),
});

export const settlementPageSchema = z
  .object({
    items: z.array(settlementSchema.meta({ id: 'Settlement' })),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'SettlementPage' });

export const settlementDetailSchema = settlementSchema
  .extend({
    creditMovementId: z.uuid(),
    feeMovementId: z.uuid().nullable().describe('Null when feeCents is 0.'),
  })
  .meta({ id: 'SettlementDetail' });
export type SettlementDetail = z.infer<typeof settlementDetailSchema>;

export const settlementSalePageSchema = saleItemsSchema.meta({ id: 'SettlementSalePage' });
