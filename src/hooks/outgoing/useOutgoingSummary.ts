import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';
import type { OutgoingPayment } from './outgoingPayment';

export function useOutgoingSummary({ amountCents, recipient }: OutgoingPayment): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return t('outgoing.summary', { amount: formatMoney(amountCents), name: recipient.name });
}
