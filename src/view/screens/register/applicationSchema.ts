import type { TFunction } from 'i18next';
import type { FieldPath } from 'react-hook-form';
import { z } from 'zod';
import {
  isValidPostalCode,
  isValidStateCode,
  MAX_ADDRESS_LINE_LENGTH,
  MAX_STREET_NUMBER_LENGTH,
} from '../../../../domain/address';
import {
  getBirthOrOpeningDateViolation,
  getLegalNameViolation,
  MAX_LEGAL_NAME_LENGTH,
  MAX_TRADE_NAME_LENGTH,
  type TaxType,
} from '../../../../domain/identity';
import { getBusinessDate } from '../../../../domain/isoDate';
import { normalizePastedText } from '../../../../domain/pastedText';
import type { Address, ApplicationRequest, Merchant } from '../../../services/api/schema.generated';
import { formatPhone, formatTaxId } from '../../../shared/formatting/identifiers';
import { formatPostalCodeInput } from '../../elements/form/fieldInput';
import {
  createDateRule,
  createEmailRule,
  createNewPasswordRule,
  createPhoneRule,
  createTaxIdRule,
  createViolationCheck,
} from '../../elements/form/fieldRules';

export interface ApplicationValues extends Required<ApplicationRequest> {
  taxType: TaxType;
  address: Required<Address>;
  /** Absent when an existing application is edited. */
  password?: string;
}

export type ApplicationField = FieldPath<ApplicationValues>;

export const SECTIONS = ['identity', 'contact', 'address'] as const;
export type Section = (typeof SECTIONS)[number];

export const FIELDS_BY_SECTION: Record<Section, ApplicationField[]> = {
  identity: ['legalName', 'taxId', 'birthOrOpeningDate', 'tradeName'],
  contact: ['phone', 'email', 'password'],
  address: [
    'address.postalCode',
    'address.street',
    'address.number',
    'address.complement',
    'address.district',
    'address.city',
    'address.state',
  ],
};

export const EMPTY_APPLICATION: ApplicationValues = {
  taxType: 'CPF',
  legalName: '',
  tradeName: '',
  taxId: '',
  birthOrOpeningDate: '',
  phone: '',
  email: '',
  password: '',
  address: {
    postalCode: '',
    street: '',
    number: '',
    complement: '',
    district: '',
    city: '',
    state: '',
  },
};

export function getApplicationValues(merchant: Merchant): ApplicationValues {
  const { taxType, legalName, birthOrOpeningDate, email, address } = merchant;
  return {
    taxType,
    legalName,
    birthOrOpeningDate,
    email,
    tradeName: merchant.tradeName ?? '',
    taxId: formatTaxId(merchant.taxId),
    phone: formatPhone(merchant.phone),
    address: { complement: '', ...address, postalCode: formatPostalCodeInput(address.postalCode) },
  };
}

export function createApplicationSchema(
  t: TFunction,
  taxType: TaxType,
): z.ZodType<ApplicationValues, ApplicationValues> {
  const today = getBusinessDate(new Date());
  const createTextRule = (maxLength: number): z.ZodString =>
    z.string().overwrite(normalizePastedText).max(maxLength, t('register.tooLong', { maxLength }));
  const addressLineRule = createTextRule(MAX_ADDRESS_LINE_LENGTH).min(1, t('register.required'));

  return z.object({
    taxType: z.literal(taxType),
    legalName: createTextRule(MAX_LEGAL_NAME_LENGTH).superRefine(
      createViolationCheck(t, name => getLegalNameViolation(name, taxType)),
    ),
    tradeName: createTextRule(MAX_TRADE_NAME_LENGTH),
    taxId: createTaxIdRule(t, taxType),
    birthOrOpeningDate: createDateRule(t).superRefine(
      createViolationCheck(t, date => getBirthOrOpeningDateViolation(date, taxType, today)),
    ),
    phone: createPhoneRule(t),
    email: createEmailRule(t),
    password: createNewPasswordRule(t).optional(),
    address: z.object({
      postalCode: z.string().refine(isValidPostalCode, t('errors.invalid_postal_code')),
      street: addressLineRule,
      number: createTextRule(MAX_STREET_NUMBER_LENGTH).min(1, t('register.address.missingNumber')),
      complement: createTextRule(MAX_ADDRESS_LINE_LENGTH),
      district: addressLineRule,
      city: addressLineRule,
      state: z.string().refine(isValidStateCode, t('errors.invalid_state')),
    }),
  });
}
