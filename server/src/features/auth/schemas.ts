import { z } from 'zod';
import { normalizePastedText } from '../../../../domain/pastedText';
import { createTextSchema } from '../../http/validation';

export const emailSchema = z
  .string()
  .overwrite(text => normalizePastedText(text).toLowerCase())
  .max(254)
  .pipe(z.email());

export const signInRequestSchema = z
  .object({
    email: emailSchema,
    password: z.string().min(1).max(128),
    deviceName: createTextSchema(80).optional(),
  })
  .meta({ id: 'SignInRequest' });
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionTokenSchema = z.object({ token: z.string() }).meta({ id: 'SessionToken' });
export type SessionToken = z.infer<typeof sessionTokenSchema>;
