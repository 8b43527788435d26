import { z } from 'zod';
import { MAX_INSTALLMENTS } from '../../../../domain/chargeLimits';
import { cardFundingSchema, saleMethodSchema } from '../sales/schemas';

export const paymentSettingsSchema = z
  .object({
    tapOnPhone: z.boolean(),
    cardMachine: z.boolean(),
    typed: z.boolean(),
    link: z.boolean(),
    slip: z.boolean(),
    pix: z.boolean(),
    feePassThroughDefault: z.boolean(),
    maxInstallments: z.int().min(1).max(MAX_INSTALLMENTS),
  })
  .meta({ id: 'PaymentSettings' });
export type PaymentSettings = z.infer<typeof paymentSettingsSchema>;

export const feeRateSchema = z
  .object({
    method: saleMethodSchema,
    cardFunding: cardFundingSchema.or(z.null()),
    installments: z.int(),
    rateBasisPoints: z.int(),
    fixedFeeCents: z.int(),
  })
  .meta({ id: 'FeeRate' });
