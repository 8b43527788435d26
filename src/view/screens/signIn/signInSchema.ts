import type { TFunction } from 'i18next';
import { z } from 'zod';
import { normalizePastedText } from '../../../../domain/pastedText';
import type { Credentials } from '../../../hooks/session/useSignIn';

export function createSignInSchema(t: TFunction): z.ZodType<Credentials, Credentials> {
  return z.object({
    email: z
      .string()
      .transform(normalizePastedText)
      .pipe(z.email(t('signIn.invalidEmail'))),
    password: z.string().min(1, t('signIn.missingPassword')),
  });
}
