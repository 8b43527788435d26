import { z } from 'zod';
import { INTERVALS } from '../../../../domain/intervals';
import { getDaysBetween } from '../../../../domain/isoDate';
import { MAX_SEARCH_LENGTH } from '../../../../domain/saleSearch';
import { pageQuerySchema, periodSchema } from '../../http/pagination';
import { createTextSchema, isoDateSchema } from '../../http/validation';
import { saleMethodSchema, saleSchema, saleStatusSchema } from '../sales/schemas';

const MAX_SUMMARY_DAYS = 3660;

export const saleFilterSchema = periodSchema.extend({
  method: saleMethodSchema.optional(),
  status: saleStatusSchema.optional(),
  search: createTextSchema(MAX_SEARCH_LENGTH)
    .optional()
    .describe("Words of the description or payer, an amount, or a card's last four digits."),
});
export type SaleFilter = z.infer<typeof saleFilterSchema>;

export const saleListQuerySchema = saleFilterSchema
  .extend(pageQuerySchema.shape)
  .extend({ idempotencyKey: z.uuid().optional() });
export type SaleListQuery = z.infer<typeof saleListQuerySchema>;

const totalsSchema = z.object({ saleCount: z.int(), grossCents: z.int(), netCents: z.int() });

export const salesFiguresSchema = totalsSchema.extend({
  buyerTotalCents: z.int(),
  averageTicketCents: z.int(),
  feeCents: z.int(),
  merchantFeeCents: z.int().describe('The part of feeCents that the merchant paid.'),
  passedOnFeeCents: z.int().describe('The part of feeCents that buyers paid.'),
});
export type SalesFigures = z.infer<typeof salesFiguresSchema>;

const firstSaleDateSchema = z.iso
  .date()
  .nullable()
  .describe("The date of the merchant's earliest sale of any status, whatever the filter.");

export const saleItemsSchema = z.object({
  items: z.array(saleSchema),
  nextCursor: z.string().nullable(),
});

export const salePageSchema = saleItemsSchema
  .extend({
    dayTotals: z
      .array(totalsSchema.extend({ date: z.iso.date() }))
      .describe('The totals of each whole day that this page touches. Empty for a search.'),
  })
  .meta({ id: 'SalePage' });
export type SalePage = z.infer<typeof salePageSchema>;

const searchSumSchema = z
  .int()
  .nullable()
  .describe('Null when a search has too many matches to total: more than saleCount.');

export const salesTotalsSchema = totalsSchema
  .extend({
    grossCents: searchSumSchema,
    netCents: searchSumSchema,
    firstSaleDate: firstSaleDateSchema,
  })
  .meta({ id: 'SalesTotals' });
export type SalesTotals = z.infer<typeof salesTotalsSchema>;

const intervalSchema = z.enum(INTERVALS);

export const summaryQuerySchema = z
  .object({
    startDate: isoDateSchema,
    endDate: isoDateSchema,
    interval: intervalSchema.default('day'),
  })
  .refine(
    ({ startDate, endDate }) =>
      startDate <= endDate && getDaysBetween(startDate, endDate) <= MAX_SUMMARY_DAYS,
    { path: ['endDate'], message: `must be 0 to ${MAX_SUMMARY_DAYS} days after startDate` },
  );
export type SummaryQuery = z.infer<typeof summaryQuerySchema>;

const rangeTotalsSchema = totalsSchema.extend({ startDate: z.iso.date(), endDate: z.iso.date() });

export const salesSummarySchema = salesFiguresSchema
  .extend({
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    interval: intervalSchema,
    firstSaleDate: firstSaleDateSchema,
    series: z.array(rangeTotalsSchema),
    byMethod: z.array(totalsSchema.extend({ method: saleMethodSchema })),
    previous: rangeTotalsSchema.describe('The period moved back by its number of intervals.'),
    grossChangePercent: z.int().nullable().describe('Null when `previous` has no sales.'),
  })
  .meta({ id: 'SalesSummary' });
export type SalesSummary = z.infer<typeof salesSummarySchema>;
