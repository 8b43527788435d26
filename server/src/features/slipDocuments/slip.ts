import { getBusinessDate, type IsoDate } from '../../../../domain/isoDate';
import { bankSlipLayout } from '../../formats/bankSlipCode';
import type { PublicCharge } from '../charges/publicService';

export interface PayableSlip {
  /** With the dots and spaces of a printed slip. */
  formattedLine: string;
  barcode: string;
  payerName: string;
  payerTaxId: string;
  dueDate: IsoDate;
  /** Later than `dueDate` when that is not a business day. */
  lastPaymentDate: IsoDate;
}

/** Returns undefined unless the slip is open and the processor has registered it. */
export function findPayableSlip({ state, charge }: PublicCharge): PayableSlip | undefined {
  const { digitableLine, payerName, payerTaxId, dueDate, expiresAt } = charge;
  if (state !== 'open' || !digitableLine || !payerName || !payerTaxId || !dueDate) {
    return undefined;
  }
  return {
    formattedLine: digitableLine.replace(
      /^(.{5})(.{5})(.{5})(.{6})(.{5})(.{6})(.)/,
      '$1.$2 $3.$4 $5.$6 $7 ',
    ),
    barcode: bankSlipLayout.toBarcode(digitableLine),
    payerName,
    payerTaxId,
    dueDate,
    // `expiresAt` is the first instant at which the slip can no longer be paid.
    lastPaymentDate: getBusinessDate(new Date(expiresAt.getTime() - 1)),
  };
}
