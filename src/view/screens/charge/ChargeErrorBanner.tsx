import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../design-system';
import type { ChargeQuote } from '../../../hooks/charge/chargeQuote';
import { useChargeTexts } from '../../../hooks/charge/useChargeTexts';
import { hasErrorCode } from '../../../services/api/ApiError';
import { ErrorBanner } from '../../elements/ErrorBanner';

interface ChargeErrorBannerProps {
  error: Error | null;
  /** The result of `useConfirmedQuote`. */
  quote: ChargeQuote;
}

/** Says why a charge was refused, with the new total when the fee has changed. */
export function ChargeErrorBanner({ error, quote }: ChargeErrorBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatChargeSummary } = useChargeTexts();
  if (!hasErrorCode(error, 'buyer_total_changed')) {
    return <ErrorBanner error={error} />;
  }
  return (
    <Banner
      tone="warning"
      icon={CircleAlert}
      title={t('errors.buyer_total_changed')}
      message={t('charge.buyerPays', { summary: formatChargeSummary(quote) })}
    />
  );
}
