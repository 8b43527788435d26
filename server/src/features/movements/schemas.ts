import { z } from 'zod';
import { pageQuerySchema, periodSchema } from '../../http/pagination';
import { destinationSchema } from '../../ledger/destination';
import { failureReasonSchema } from '../../ledger/movement';

export const movementTypeSchema = z
  .enum([
    'pix_in',
    'pix_out',
    'ted_out',
    'p2p_in',
    'p2p_out',
    'bill',
    'sale_settlement',
    'fee',
    'refund',
  ])
  .meta({ id: 'MovementType' });

export const movementParamsSchema = z.object({ movementId: z.uuid() });

export const movementSchema = z
  .object({
    id: z.uuid(),
    type: movementTypeSchema,
    status: z
      .enum(['pending', 'completed', 'failed', 'reversed', 'canceled'])
      .meta({ id: 'MovementStatus' }),
    amountCents: z.int().describe('Negative for money out.'),
    counterpartyName: z.string().nullable(),
    counterpartyDoc: z.string().nullable().describe('Formatted; a CPF is masked.'),
    counterpartyBank: z.string().nullable(),
    description: z.string().nullable(),
    endToEndId: z.string().nullable(),
    destination: destinationSchema.or(z.null()),
    idempotencyKey: z.uuid().nullable(),
    settlementId: z.uuid().nullable(),
    saleCount: z.int().nullable().describe('The number of sales in the settlement.'),
    originalMovementId: z
      .uuid()
      .nullable()
      .describe('Set on the credit of a reversal: a second `reversed` movement of the same type.'),
    returnMovementId: z.uuid().nullable().describe('The pending or completed return of a Pix.'),
    failureReason: failureReasonSchema.or(z.null()),
    scheduledFor: z.date().nullable().describe('Set while the movement waits to be sent.'),
    createdAt: z.date(),
    occurredAt: z
      .date()
      .describe('When the balance changed, or createdAt. Lists are ordered by it.'),
  })
  .meta({ id: 'Movement' });
export type Movement = z.infer<typeof movementSchema>;

export const directionSchema = z.enum(['in', 'out']).meta({ id: 'MovementDirection' });

export const movementFilterSchema = periodSchema.extend({
  direction: directionSchema.optional(),
  type: z
    .string()
    .transform(text => [...new Set(text.split(','))])
    .pipe(z.array(movementTypeSchema))
    .optional()
    .describe('One MovementType, or several separated by commas.'),
});
export type MovementFilter = z.infer<typeof movementFilterSchema>;

export const movementListQuerySchema = pageQuerySchema.extend({
  ...movementFilterSchema.shape,
  idempotencyKey: z.uuid().optional(),
});
export type MovementListQuery = z.infer<typeof movementListQuerySchema>;

export const movementPageSchema = z
  .object({
    items: z.array(movementSchema),
    nextCursor: z.string().nullable(),
    closingBalances: z
      .array(z.object({ date: z.iso.date(), balanceCents: z.int() }))
      .describe('The balance at the end of each day that this page touches.'),
  })
  .meta({ id: 'MovementPage' });
export type MovementPage = z.infer<typeof movementPageSchema>;
