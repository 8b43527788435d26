import { z } from 'zod';
import { getDaysBetween } from '../../../../domain/isoDate';
import { pageQuerySchema, periodSchema } from '../../http/pagination';
import { isoDateSchema } from '../../http/validation';
import { saleMethodSchema, saleSchema, saleStatusSchema } from '../sales/schemas';

const MAX_SUMMARY_DAYS = 3660;

const saleFilterSchema = periodSchema.extend({
  method: saleMethodSchema.optional(),
  status: saleStatusSchema.optional(),
});
export type SaleFilter = z.infer<typeof saleFilterSchema>;

export const saleListQuerySchema = saleFilterSchema
  .extend(pageQuerySchema.shape)
  .extend({ idempotencyKey: z.uuid().optional() });
export type SaleListQuery = z.infer<typeof saleListQuerySchema>;

const totalsSchema = z.object({ saleCount: z.int(), grossCents: z.int(), netCents: z.int() });
export type SaleTotals = z.infer<typeof totalsSchema>;

export const salePageSchema = z
  .object({
    items: z.array(saleSchema),
    nextCursor: z.string().nullable(),
    dayTotals: z
      .array(totalsSchema.extend({ date: z.iso.date() }))
      .describe('Approved and paid sales of each whole day that this page touches.'),
  })
  .meta({ id: 'SalePage' });
export type SalePage = z.infer<typeof salePageSchema>;

export const summaryQuerySchema = z
  .object({
    startDate: isoDateSchema,
    endDate: isoDateSchema,
    interval: z.enum(['day', 'week', 'month']).default('day'),
  })
  .refine(
    ({ startDate, endDate }) =>
      startDate <= endDate && getDaysBetween(startDate, endDate) <= MAX_SUMMARY_DAYS,
    { path: ['endDate'], message: `must be 0 to ${MAX_SUMMARY_DAYS} days after startDate` },
  );
export type SummaryQuery = z.infer<typeof summaryQuerySchema>;

export const salesSummarySchema = totalsSchema
  .extend({
    series: z.array(totalsSchema.extend({ startDate: z.iso.date() })),
    byMethod: z.array(totalsSchema.extend({ method: saleMethodSchema })),
  })
  .meta({ id: 'SalesSummary' });
export type SalesSummary = z.infer<typeof salesSummarySchema>;
