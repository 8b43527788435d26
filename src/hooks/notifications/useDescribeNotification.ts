import { useTranslation } from 'react-i18next';
import type { AccountNotification } from '../../services/api/schema.generated';
import { useFormatters } from '../useFormatters';

interface NotificationText {
  title: string;
  body: string;
}

export function useDescribeNotification(): (notification: AccountNotification) => NotificationText {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return ({ type, amountCents, label }) => {
    const amount = formatMoney(Math.abs(amountCents ?? 0));
    const message = t(`notifications.types.${type}.message`, { amount });
    return {
      title: t(`notifications.types.${type}.title`),
      body: label && amountCents !== null ? `${message} · ${label}` : message,
    };
  };
}
