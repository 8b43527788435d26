import { refundSale } from '../../services/api/charges';
import type { Sale } from '../../services/api/schema.generated';
import type { PaymentOperation } from '../payments/PaymentOperation';
import { baseChargeOperation } from './chargeOperation';

export interface SaleRefund {
  saleId: string;
  amountCents: number;
}

export const refundOperation: PaymentOperation<SaleRefund, string, Sale> = {
  ...baseChargeOperation,
  statusRouteName: 'RefundStatus',
  sendRequest: ({ idempotencyKey, request }, pin) =>
    refundSale(request.saleId, { idempotencyKey, pin }),
  isProcessing: sale => sale.refundStatus === 'pending',
  getResultRoute: sale => ({ name: 'RefundResult', params: { sale } }),
};
