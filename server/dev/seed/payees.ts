import type { IsoDate } from '../../../domain/isoDate';
import { describeExternalHolder, type Payee } from '../../src/features/outgoing/payee';
import type { BillKind } from '../../src/formats/billLayout';
import type { PixKeyType } from '../../src/formats/pixKey';
import { OWNER_BY_PIX_KEY } from '../processor-simulator/pixDirectory';
import {
  BENEFICIARY_BY_BILL_KIND,
  createSampleSlip,
  createSampleUtilityBill,
} from '../processor-simulator/sampleBills';

const LANDLORD = { name: 'Imobiliária Sol', taxId: '99887766000105', bankName: 'Banco do Brasil' };

export const LANDLORD_PAYEE: Payee = {
  ...describeExternalHolder(LANDLORD),
  destination: {
    kind: 'ted',
    bankCode: '001',
    branch: '3174',
    accountNumber: '20815-X',
    accountType: 'checking',
    holderName: LANDLORD.name,
    holderTaxId: LANDLORD.taxId,
  },
};

export function buildPixPayee(type: PixKeyType, value: keyof typeof OWNER_BY_PIX_KEY): Payee {
  return {
    ...describeExternalHolder(OWNER_BY_PIX_KEY[value]),
    destination: { kind: 'pix', pixKey: { type, value } },
  };
}

export function buildBillPayee(kind: BillKind, faceAmountCents: number, dueDate: IsoDate): Payee {
  const code =
    kind === 'utility'
      ? createSampleUtilityBill(faceAmountCents)
      : createSampleSlip(faceAmountCents, dueDate);
  return {
    ...describeExternalHolder(BENEFICIARY_BY_BILL_KIND[kind]),
    destination: {
      kind: 'bill',
      ...code,
      dueDate,
      faceAmountCents,
      interestCents: 0,
      discountCents: 0,
    },
  };
}
