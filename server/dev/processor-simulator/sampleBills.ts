import { randomInt } from 'node:crypto';
import type { IsoDate } from '../../../domain/isoDate';
import { createBankSlipCode, type BankSlipCode } from '../../src/formats/bankSlipCode';
import type { BillKind } from '../../src/formats/billLayout';
import { calculateModulo10Digit } from '../../src/formats/checkDigits';
import { utilityBillLayout } from '../../src/formats/utilityBillCode';
import type { AccountHolder } from '../../src/processor/accountHolder';

export const BENEFICIARY_BY_BILL_KIND: Record<BillKind, AccountHolder> = {
  bankSlip: { name: 'Aviamentos Costa Sul Ltda.', taxId: '55667788000186', bankName: 'Bradesco' },
  utility: { name: 'Luz da Ilha S.A.', taxId: '11444777000161', bankName: 'Banco do Brasil' },
};

/** A utility bill, for electricity, with an amount in cents and modulo 10 check digits. */
const ELECTRICITY_BILL_PREFIX = '836';

function createRandomDigits(length: number): string {
  return Array.from({ length }, () => randomInt(10)).join('');
}

/** An `amountCents` of 0 leaves the amount open. */
export function createSampleSlip(amountCents: number, dueDate: IsoDate): BankSlipCode {
  const freeField = createRandomDigits(25);
  return createBankSlipCode({ bankCode: '237', dueDate, amountCents, freeField });
}

export function createSampleUtilityBill(amountCents: number): BankSlipCode {
  const suffix = String(amountCents).padStart(11, '0') + createRandomDigits(29);
  const checkDigit = calculateModulo10Digit(ELECTRICITY_BILL_PREFIX + suffix);
  const barcode = `${ELECTRICITY_BILL_PREFIX}${checkDigit}${suffix}`;
  return { barcode, digitableLine: utilityBillLayout.toDigitableLine(barcode) };
}
