import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMerchant } from '../../hooks/session/useMerchant';
import { useFormatters } from '../../hooks/useFormatters';
import type { Sale } from '../../services/api/schema.generated';
import { ScreenHeader } from './ScreenHeader';

interface CardPaymentHeaderProps {
  terms: Pick<Sale, 'cardFunding' | 'installments' | 'installmentCents'>;
  /** Defaults to leaving the screen. */
  onClose?: () => void;
}

/** Tells the buyer which shop they are paying, and on what terms. */
export function CardPaymentHeader({ terms, onClose }: CardPaymentHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { tradeName, legalName } = useMerchant();
  const { installments, installmentCents } = terms;
  const cardFunding = terms.cardFunding ?? 'credit';
  const amount = formatMoney(installmentCents);
  const subtitle =
    installments === 1
      ? t(`sales.terms.${cardFunding}`, { count: 1 })
      : t('tap.installmentTerms', { installments, amount });

  return (
    <ScreenHeader
      title={tradeName ?? legalName}
      subtitle={subtitle}
      backIcon="close"
      onBack={onClose}
    />
  );
}
