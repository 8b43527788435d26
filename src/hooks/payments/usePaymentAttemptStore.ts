import { useMemo } from 'react';
import {
  createPaymentAttemptStore,
  type PaymentAttemptStore,
} from '../../shared/storage/paymentAttempts';
import { useMerchant } from '../session/useMerchant';
import { useDeviceServices } from '../useDeviceServices';

export function usePaymentAttemptStore(): PaymentAttemptStore {
  const { storage } = useDeviceServices();
  const merchantId = useMerchant().id;
  return useMemo(() => createPaymentAttemptStore(storage, merchantId), [storage, merchantId]);
}
