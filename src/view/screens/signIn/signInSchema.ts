import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Credentials } from '../../../hooks/session/useSignIn';
import { createEmailRule } from '../../elements/form/fieldRules';

export function createSignInSchema(t: TFunction): z.ZodType<Credentials, Credentials> {
  return z.object({
    email: createEmailRule(t),
    password: z.string().min(1, t('signIn.missingPassword')),
  });
}
