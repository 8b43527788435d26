import { z } from 'zod';
import { deviceNameSchema, emailSchema, newPasswordSchema } from '../auth/schemas';
import { photoFileSchema } from '../documents/photo';
import { pinSchema } from '../pin/schemas';
import { taxIdSchema } from '../registration/schemas';

export const recoveryUploadSchema = z.object({
  email: emailSchema,
  taxId: taxIdSchema,
  deviceName: deviceNameSchema,
  file: photoFileSchema,
});
export type RecoveryUpload = z.infer<typeof recoveryUploadSchema>;

export const recoverySecretSchema = z
  .object({ secret: z.string().max(100) })
  .meta({ id: 'RecoverySecret' });

export const recoveryProgressSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.enum(['pending', 'approved']), id: z.uuid(), expiresAt: z.date() }),
    z.object({ status: z.literal('expired') }),
  ])
  .meta({ id: 'RecoveryProgress' });
export type RecoveryProgress = z.infer<typeof recoveryProgressSchema>;

export const recoveryCompletionSchema = recoverySecretSchema
  .extend({ password: newPasswordSchema, pin: pinSchema })
  .meta({ id: 'RecoveryCompletion' });
export type RecoveryCompletion = z.infer<typeof recoveryCompletionSchema>;

const openRecoverySchema = z
  .object({ id: z.uuid(), deviceName: z.string().nullable(), createdAt: z.date() })
  .meta({ id: 'OpenRecovery' });

export const openRecoveryListSchema = z
  .object({ items: z.array(openRecoverySchema) })
  .meta({ id: 'OpenRecoveryList' });
