import type { IsoDate } from '../../../domain/isoDate';

export type BillKind = 'bankSlip' | 'utility';

/** What differs between the two FEBRABAN encodings of a 44-digit barcode. */
export interface BillLayout {
  kind: BillKind;
  lineLength: number;
  /** Index in the digitable line of each block's check digit. */
  blockCheckDigitIndexes: number[];
  toBarcode(digitableLine: string): string;
  toDigitableLine(barcode: string): string;
  hasValidGeneralCheckDigit(barcode: string): boolean;
  getAmountCents(barcode: string): number | null;
  getDueDate(barcode: string, referenceDate: IsoDate): IsoDate | null;
}
