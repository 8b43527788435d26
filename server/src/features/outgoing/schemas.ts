import { z } from 'zod';
import { MAX_DESCRIPTION_LENGTH } from '../../../../domain/chargeLimits';
import { createTextSchema } from '../../http/validation';
import { IDEMPOTENCY_ERROR_CODES } from '../idempotency/service';
import { PIN_ERROR_CODES, pinSchema } from '../pin/schemas';

export const MAX_TRANSFER_CENTS = 999_999_999;

export const transferAmountSchema = z.int().min(1).max(MAX_TRANSFER_CENTS);

export const confirmationSchema = z.object({ idempotencyKey: z.uuid(), pin: pinSchema });
export type Confirmation = z.infer<typeof confirmationSchema>;

export const outgoingRequestSchema = confirmationSchema.extend({
  amountCents: transferAmountSchema,
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).optional(),
});

export const recipientSchema = z.object({
  name: z.string(),
  maskedTaxId: z.string().nullable(),
  bankName: z.string().nullable(),
});
export type Recipient = z.infer<typeof recipientSchema>;

export const OUTGOING_ERROR_CODES = [
  ...IDEMPOTENCY_ERROR_CODES,
  ...PIN_ERROR_CODES,
  'merchant_not_active',
  'insufficient_balance',
  'already_paid',
  'recipient_not_found',
  'transfer_to_self',
] as const;
