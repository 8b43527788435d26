import { z } from 'zod';
import {
  DEFAULT_LINK_EXPIRY_DAYS,
  MAX_DESCRIPTION_LENGTH,
  MAX_LINK_EXPIRY_DAYS,
  MAX_PAYER_NAME_LENGTH,
  MIN_LINK_EXPIRY_DAYS,
} from '../../../../domain/chargeLimits';
import { createTextSchema, isoDateSchema } from '../../http/validation';
import { typedCardSchema } from '../authorizations/typedCard';
import { cardFundingSchema } from '../sales/schemas';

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

const contactlessCardSchema = z
  .object({
    emvData: z
      .string()
      .max(2048)
      .regex(/^([0-9A-Fa-f]{2})+$/)
      .describe('The data objects of the contactless read, as hexadecimal BER-TLV.'),
  })
  .meta({ id: 'ContactlessCard' });

const tapChargeSchema = chargeTermsSchema
  .extend({ method: z.literal('tap'), cardFunding: cardFundingSchema, card: contactlessCardSchema })
  .meta({ id: 'TapChargeRequest' });

const machineChargeSchema = chargeTermsSchema
  .extend({ method: z.literal('machine'), cardFunding: cardFundingSchema, cardMachineId: z.uuid() })
  .meta({ id: 'MachineChargeRequest' });

const linkChargeSchema = chargeTermsSchema
  .extend({
    method: z.literal('link'),
    expiresInDays: z
      .int()
      .min(MIN_LINK_EXPIRY_DAYS)
      .max(MAX_LINK_EXPIRY_DAYS)
      .default(DEFAULT_LINK_EXPIRY_DAYS),
  })
  .meta({ id: 'LinkChargeRequest' });

const slipChargeSchema = chargeTermsSchema
  .extend({
    method: z.literal('slip'),
    payerName: createTextSchema(MAX_PAYER_NAME_LENGTH).min(1),
    payerTaxId: z.string().max(40),
    dueDate: isoDateSchema,
  })
  .meta({ id: 'SlipChargeRequest' });
export type SlipChargeRequest = z.infer<typeof slipChargeSchema>;

const pixChargeSchema = chargeTermsSchema
  .extend({ method: z.literal('pix') })
  .meta({ id: 'PixChargeRequest' });

export const chargeRequestSchema = z
  .discriminatedUnion('method', [
    tapChargeSchema,
    machineChargeSchema,
    typedChargeSchema,
    linkChargeSchema,
    slipChargeSchema,
    pixChargeSchema,
  ])
  .meta({ id: 'ChargeRequest' });
export type ChargeRequest = z.infer<typeof chargeRequestSchema>;
