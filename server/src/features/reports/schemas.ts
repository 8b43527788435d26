import { z } from 'zod';
import { salesFiguresSchema, salesSummarySchema } from '../salesHistory/schemas';

export const reportParamsSchema = z.object({
  month: z
    .string()
    .regex(/^2\d{3}-(0[1-9]|1[0-2])$/)
    .describe('YYYY-MM'),
});

const receivablesReconciliationSchema = z
  .object({
    openingCents: z.int(),
    buyerTotalCents: z.int().describe('Paid in the month, including sales refunded since.'),
    feeCents: z.int().describe('The fees of those payments.'),
    waivedFeeCents: z.int().describe('The part of feeCents whose sales were refunded.'),
    refundedNetCents: z.int().describe('Refunded in the month, whenever the sale was paid.'),
    settledNetCents: z.int(),
    closingCents: z.int(),
  })
  .describe('opening + buyerTotal - fee - refundedNet = settledNet + closing');

const balanceReconciliationSchema = z
  .object({
    openingCents: z.int(),
    moneyInCents: z.int(),
    moneyOutCents: z.int(),
    closingCents: z.int(),
  })
  .describe('opening + moneyIn - moneyOut = closing');

export const monthlyReportSchema = z
  .object({
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    isClosed: z.boolean().describe('False until the month has ended.'),
    hasEarlierActivity: z.boolean().describe('Whether a sale or movement precedes the month.'),
    sales: salesFiguresSchema.extend({ byMethod: salesSummarySchema.shape.byMethod }),
    receivables: receivablesReconciliationSchema,
    balance: balanceReconciliationSchema,
  })
  .meta({ id: 'MonthlyReport' });
export type MonthlyReport = z.infer<typeof monthlyReportSchema>;
