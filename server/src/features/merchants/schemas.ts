import { z } from 'zod';

export const addressSchema = z
  .object({
    postalCode: z.string(),
    street: z.string(),
    number: z.string(),
    complement: z.string().optional(),
    district: z.string(),
    city: z.string(),
    state: z.string(),
  })
  .meta({ id: 'Address' });
export type Address = z.infer<typeof addressSchema>;

export const merchantSchema = z
  .object({
    id: z.uuid(),
    legalName: z.string(),
    tradeName: z.string().nullable(),
    taxId: z.string(),
    taxType: z.enum(['CPF', 'CNPJ']),
    birthOrOpeningDate: z.iso.date(),
    phone: z.string(),
    email: z.string(),
    address: addressSchema,
    status: z
      .enum(['draft', 'pending_review', 'active', 'rejected', 'blocked', 'deleted'])
      .meta({ id: 'MerchantStatus' }),
    rejectReason: z.string().nullable(),
    hasPin: z.boolean(),
    pinLockedUntil: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Merchant' });
export type MerchantProfile = z.infer<typeof merchantSchema>;
