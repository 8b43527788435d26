import { z } from 'zod';
import { removeSeparators } from '../../../../domain/pastedText';
import { pixKeySchema } from '../../ledger/destination';

export const pixKeyParamsSchema = z.object({ pixKeyId: z.uuid().toLowerCase() });

export const accountPixKeySchema = pixKeySchema
  .extend({ id: z.uuid(), isConfirmed: z.boolean().describe('Only a confirmed key receives.') })
  .meta({ id: 'AccountPixKey' });
export type AccountPixKey = z.infer<typeof accountPixKeySchema>;

export const pixKeyListSchema = z
  .object({ items: z.array(accountPixKeySchema), maxKeyCount: z.int() })
  .meta({ id: 'PixKeyList' });
export type PixKeyList = z.infer<typeof pixKeyListSchema>;

export const pixKeyRequestSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.enum(['taxId', 'random']) }),
    z.object({ type: z.enum(['email', 'phone']), value: z.string().max(200) }),
  ])
  .meta({ id: 'PixKeyRequest' });
export type PixKeyRequest = z.infer<typeof pixKeyRequestSchema>;

export const pixKeyConfirmationSchema = z
  .object({
    code: z
      .string()
      .overwrite(removeSeparators)
      .regex(/^\d{6}$/, 'wrong_confirmation_code'),
  })
  .meta({ id: 'PixKeyConfirmation' });
