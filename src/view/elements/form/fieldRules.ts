import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { isValidMobilePhone } from '@brazilian-utils/brazilian-utils/is-valid-mobile-phone';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { MAX_EMAIL_LENGTH, type TaxType } from '../../../../domain/identity';
import { getPasswordViolation } from '../../../../domain/password';
import {
  normalizeMobileNumber,
  normalizePastedText,
  normalizeTaxId,
} from '../../../../domain/pastedText';
import type { ErrorCode } from '../../../services/api/schema.generated';
import { translateErrorCode } from '../../../shared/i18n/getErrorMessage';

type TextRule = z.ZodType<string, string>;

/** Accepts a CPF or a CNPJ unless `taxType` names one. Its output has no mask. */
export function createTaxIdRule(t: TFunction, taxType?: TaxType): TextRule {
  return z
    .string()
    .overwrite(normalizeTaxId)
    .refine(
      taxId =>
        (taxType !== 'CNPJ' && isValidCpf(taxId)) ||
        (taxType !== 'CPF' && isValidCnpj(taxId, { version: 2 })),
      taxType ? t(`register.identity.${taxType}.invalidTaxId`) : t('errors.invalid_tax_id'),
    );
}

export function createPhoneRule(t: TFunction): TextRule {
  return z
    .string()
    .refine(
      text => isValidMobilePhone(normalizeMobileNumber(text) ?? ''),
      t('errors.invalid_phone'),
    );
}

export function createEmailRule(t: TFunction): TextRule {
  const message = t('signIn.invalidEmail');
  return z
    .string()
    .overwrite(normalizePastedText)
    .max(MAX_EMAIL_LENGTH, message)
    .pipe(z.email(message));
}

/** Adapts a domain rule, which returns an error code or null, to `superRefine`. */
export function createViolationCheck(
  t: TFunction,
  getViolation: (text: string) => ErrorCode | null,
): (text: string, context: z.RefinementCtx) => void {
  return (text, context) => {
    const violation = getViolation(text);
    if (violation) {
      context.addIssue(translateErrorCode(violation, t));
    }
  };
}

export function createNewPasswordRule(t: TFunction): TextRule {
  return z.string().superRefine(createViolationCheck(t, getPasswordViolation));
}

/** Validates the value of a `DateField`. Its output is `YYYY-MM-DD`. */
export function createDateRule(t: TFunction): TextRule {
  return z.iso.date({ error: t('errors.invalid_date'), abort: true });
}
