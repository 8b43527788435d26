import { z } from 'zod';
import { MAX_DESCRIPTION_LENGTH } from '../../../../domain/chargeLimits';
import { createTextSchema } from '../../http/validation';
import { typedCardSchema } from '../authorizations/typedCard';

const chargeTermsSchema = z.object({
  idempotencyKey: z.uuid(),
  grossCents: z.int(),
  installments: z.int().min(1),
  feePassThrough: z.boolean(),
  expectedBuyerTotalCents: z.int().describe('The total that the app previewed.'),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).optional(),
});

const typedChargeSchema = chargeTermsSchema
  .extend({ method: z.literal('typed'), card: typedCardSchema })
  .meta({ id: 'TypedChargeRequest' });

export const chargeRequestSchema = z
  .discriminatedUnion('method', [typedChargeSchema])
  .meta({ id: 'ChargeRequest' });
export type ChargeRequest = z.infer<typeof chargeRequestSchema>;
