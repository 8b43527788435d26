import { createCharge } from '../../services/api/charges';
import type { Sale } from '../../services/api/schema.generated';
import { baseChargeOperation, getCommonChargeFields } from '../charge/chargeOperation';
import type { ChargeQuote } from '../charge/chargeQuote';
import type { PaymentOperation } from '../payments/PaymentOperation';

export interface MachineCharge extends ChargeQuote {
  cardMachineId: string;
}

export const machineChargeOperation: PaymentOperation<MachineCharge, undefined, Sale> = {
  ...baseChargeOperation,
  statusRouteName: 'MachineStatus',
  sendRequest: attempt =>
    createCharge({
      ...getCommonChargeFields(attempt),
      method: 'machine',
      cardFunding: attempt.request.cardFunding ?? 'credit',
      cardMachineId: attempt.request.cardMachineId,
    }),
  isProcessing: () => false,
  getResultRoute: ({ id }) => ({ name: 'MachineWaiting', params: { saleId: id } }),
};
