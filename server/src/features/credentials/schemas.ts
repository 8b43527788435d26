import { z } from 'zod';
import { newPasswordSchema, signInRequestSchema } from '../auth/schemas';
import { pinSchema } from '../pin/schemas';

export const pinChangeRequestSchema = z
  .object({ currentPin: pinSchema, newPin: pinSchema })
  .meta({ id: 'PinChangeRequest' });
export type PinChangeRequest = z.infer<typeof pinChangeRequestSchema>;

export const passwordChangeRequestSchema = z
  .object({ currentPassword: signInRequestSchema.shape.password, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChangeRequest' });
export type PasswordChangeRequest = z.infer<typeof passwordChangeRequestSchema>;
