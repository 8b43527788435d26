import { createCharge } from '../../services/api/charges';
import type {
  LinkChargeRequest,
  PixChargeRequest,
  Sale,
  SlipChargeRequest,
} from '../../services/api/schema.generated';
import type { PaymentOperation } from '../payments/PaymentOperation';
import { baseChargeOperation, getCommonChargeFields } from './chargeOperation';
import type { ChargeQuote } from './chargeQuote';

export type SlipTerms = Pick<SlipChargeRequest, 'payerName' | 'payerTaxId' | 'dueDate'>;

export type OpenChargeTerms =
  | Pick<PixChargeRequest, 'method'>
  | Pick<LinkChargeRequest, 'method' | 'expiresInDays'>
  | (Pick<SlipChargeRequest, 'method'> & SlipTerms);

export interface OpenChargeRequest extends ChargeQuote {
  terms: OpenChargeTerms;
}

export type OpenChargeSale = Sale & {
  method: OpenChargeTerms['method'];
  charge: NonNullable<Sale['charge']>;
};

/** A link, slip or Pix sale, in any status. */
export function isOpenChargeSale(sale: Sale): sale is OpenChargeSale {
  return sale.charge !== null && sale.method !== 'machine';
}

/** Returns what the buyer pays with, or null until the processor has issued it. */
export function getPayableCode({ method, charge }: OpenChargeSale): string | null {
  return { link: charge.url, slip: charge.digitableLine, pix: charge.pixCode }[method];
}

export const openChargeOperation: PaymentOperation<OpenChargeRequest, undefined, Sale> = {
  ...baseChargeOperation,
  statusRouteName: 'OpenChargeStatus',
  sendRequest: attempt =>
    createCharge({ ...getCommonChargeFields(attempt), ...attempt.request.terms }),
  isProcessing: () => false,
  getResultRoute: ({ id }) => ({ name: 'OpenCharge', params: { saleId: id } }),
};
