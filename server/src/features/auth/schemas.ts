import { z } from 'zod';
import { MAX_EMAIL_LENGTH } from '../../../../domain/identity';
import { getPasswordViolation, MAX_PASSWORD_LENGTH } from '../../../../domain/password';
import { normalizePastedText } from '../../../../domain/pastedText';
import { createTextSchema } from '../../http/validation';

export const emailSchema = z
  .string()
  .overwrite(text => normalizePastedText(text).toLowerCase())
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

export const newPasswordSchema = z.string().superRefine((password, context) => {
  const violation = getPasswordViolation(password);
  if (violation) {
    context.addIssue(violation);
  }
});

export const deviceNameSchema = createTextSchema(80).optional();

export const signInRequestSchema = z
  .object({
    email: emailSchema,
    password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
    deviceName: deviceNameSchema,
  })
  .meta({ id: 'SignInRequest' });
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionTokenSchema = z.object({ token: z.string() }).meta({ id: 'SessionToken' });
export type SessionToken = z.infer<typeof sessionTokenSchema>;
