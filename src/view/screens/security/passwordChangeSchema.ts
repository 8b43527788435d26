import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { PasswordChangeRequest } from '../../../services/api/schema.generated';
import { createNewPasswordRule } from '../../elements/form/fieldRules';

export function createPasswordChangeSchema(
  t: TFunction,
): z.ZodType<PasswordChangeRequest, PasswordChangeRequest> {
  return z
    .object({
      currentPassword: z.string().min(1, t('security.password.missingCurrent')),
      newPassword: createNewPasswordRule(t),
    })
    .refine(({ currentPassword, newPassword }) => newPassword !== currentPassword, {
      path: ['newPassword'],
      error: t('security.password.unchanged'),
    });
}
