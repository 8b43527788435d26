import { z } from 'zod';
import type { IsoDate } from '../../../domain/isoDate';
import type { CardFunding, SaleMethod } from '../../../domain/saleMethods';
import { cardSummarySchema, declineReasonSchema } from './cards';
import type { ProcessorClient } from './client';
import { identifierSchema } from './identifier';

/** Excludes the zero time that some serializers write for a missing value. */
const EARLIEST_PAYMENT_TIME = new Date('2000-01-01');

export const incomingPaymentSchema = cardSummarySchema.extend({
  /** For a Pix, its end-to-end ID. */
  paymentId: identifierSchema.min(1),
  amountCents: z.int32().positive(),
  paidAt: z.iso
    .datetime({ offset: true })
    .transform(timestamp => new Date(timestamp))
    .pipe(z.date().min(EARLIEST_PAYMENT_TIME)),
  authorizationCode: identifierSchema.optional(),
});
export type IncomingPayment = z.output<typeof incomingPaymentSchema>;

export const chargeEventSchema = z.object({ reference: z.uuid() });
export const chargePaidEventSchema = chargeEventSchema.extend(incomingPaymentSchema.shape);
export const chargeDeclinedEventSchema = chargeEventSchema.extend({
  ...cardSummarySchema.shape,
  declineReason: declineReasonSchema,
});

const registrationResultSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('registered'),
    digitableLine: z
      .string()
      .regex(/^\d{47}$/)
      .optional(),
    pixCode: z.string().optional(),
  }),
  z.object({ status: z.literal('refused') }),
]);
export type RegistrationResult = z.infer<typeof registrationResultSchema>;

export interface ChargeRegistration {
  /** The ID of the sale. */
  reference: string;
  merchantId: string;
  method: SaleMethod;
  amountCents: number;
  installments: number;
  cardFunding: CardFunding | null;
  expiresAt: string;
  beneficiary: { name: string; taxId: string; city: string };
  payerName: string | null;
  payerTaxId: string | null;
  dueDate: IsoDate | null;
  machineReference: string | null;
}

export function registerCharge(
  processor: ProcessorClient,
  registration: ChargeRegistration,
): Promise<RegistrationResult> {
  return processor.sendRequest('/charges', registration, registrationResultSchema);
}

/** Stops further payments of `reference`, also when its registration has yet to arrive. */
export async function voidCharge(processor: ProcessorClient, reference: string): Promise<void> {
  await processor.sendRequest('/charges/void', { reference }, z.null());
}
