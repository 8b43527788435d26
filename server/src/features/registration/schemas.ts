import { z } from 'zod';
import {
  isValidPostalCode,
  isValidStateCode,
  MAX_ADDRESS_LINE_LENGTH,
  MAX_STREET_NUMBER_LENGTH,
  normalizeStateCode,
} from '../../../../domain/address';
import {
  MAX_LEGAL_NAME_LENGTH,
  MAX_TRADE_NAME_LENGTH,
  normalizeName,
} from '../../../../domain/identity';
import { normalizeTaxId, removeSeparators } from '../../../../domain/pastedText';
import { parsePhone } from '../../formats/phone';
import { parseTaxId } from '../../formats/taxId';
import { createTextSchema } from '../../http/validation';
import { deviceNameSchema, emailSchema, newPasswordSchema } from '../auth/schemas';

export const taxIdSchema = z
  .string()
  .overwrite(normalizeTaxId)
  .refine(taxId => parseTaxId(taxId).valid, 'invalid_tax_id');

const addressLineSchema = createTextSchema(MAX_ADDRESS_LINE_LENGTH);

export const applicationRequestSchema = z
  .object({
    legalName: createTextSchema(MAX_LEGAL_NAME_LENGTH).overwrite(normalizeName),
    tradeName: createTextSchema(MAX_TRADE_NAME_LENGTH).overwrite(normalizeName).optional(),
    taxId: taxIdSchema,
    birthOrOpeningDate: z.iso.date('invalid_date'),
    phone: z.string().transform(parsePhone).pipe(z.string('invalid_phone')),
    email: emailSchema,
    address: z.object({
      postalCode: z
        .string()
        .overwrite(removeSeparators)
        .refine(isValidPostalCode, 'invalid_postal_code'),
      street: addressLineSchema.min(1),
      number: createTextSchema(MAX_STREET_NUMBER_LENGTH).min(1),
      complement: addressLineSchema.optional(),
      district: addressLineSchema.min(1),
      city: addressLineSchema.min(1),
      state: z.string().overwrite(normalizeStateCode).refine(isValidStateCode, 'invalid_state'),
    }),
  })
  .meta({ id: 'ApplicationRequest' });
export type ApplicationRequest = z.infer<typeof applicationRequestSchema>;

export const registrationRequestSchema = applicationRequestSchema
  .extend({ password: newPasswordSchema, deviceName: deviceNameSchema })
  .meta({ id: 'RegistrationRequest' });
export type RegistrationRequest = z.infer<typeof registrationRequestSchema>;
