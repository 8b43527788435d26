import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, type Action } from '../../../design-system';
import type { ChargeQuote } from '../../../hooks/charge/chargeQuote';
import { useCardReader } from '../../../hooks/tap/useCardReader';
import { useNfcAccess } from '../../../hooks/tap/useNfcAccess';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ContactlessCard } from '../../../services/api/schema.generated';
import { CardPaymentHeader } from '../../elements/CardPaymentHeader';
import { ChargeErrorBanner } from '../charge/ChargeErrorBanner';
import { TapContent } from './TapContent';
import { isTapNotice, type TapNotice, type TapState } from './tapNotices';

interface CardReaderViewProps {
  quote: ChargeQuote;
  /** Why the server refused the charge for the last card that was read. */
  refusal?: Error | null;
  onCardRead: (card: ContactlessCard) => void;
  onClose: () => void;
}

/** The whole hold-card screen, for a new charge and for a resend. */
export function CardReaderView({
  quote,
  refusal = null,
  onCardRead,
  onClose,
}: CardReaderViewProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const access = useNfcAccess();
  const isEnabled = access.status === 'ready' && !isOffline;
  const reader = useCardReader({ quote, isEnabled, onCardRead });

  function getTapState(): TapState {
    if (reader.state === 'cardRead') {
      return refusal ? 'refused' : 'cardRead';
    }
    if (access.status !== 'ready') {
      return access.status;
    }
    return isOffline ? 'offline' : reader.state;
  }

  function getNoticeAction(notice: TapNotice): Action | undefined {
    switch (notice) {
      case 'consentRequired':
        return { label: t('tap.allowNfc'), onPress: access.grantConsent };
      case 'nfcDisabled':
        return { label: t('tap.openSettings'), onPress: access.openSettings };
      case 'nfcUnsupported':
      case 'offline':
        return undefined;
      default:
        return { label: t('common.retry'), onPress: reader.restartReader };
    }
  }

  const state = getTapState();
  const action = isTapNotice(state) ? getNoticeAction(state) : undefined;

  return (
    <Screen
      width="form"
      isCentered
      header={<CardPaymentHeader terms={quote} onClose={onClose} />}
      footer={
        <>
          {state === 'refused' && <ChargeErrorBanner error={refusal} quote={quote} />}
          {action && <Button {...action} />}
          <Button
            label={t('common.cancel')}
            variant={action ? 'text' : 'outline'}
            isDisabled={state === 'cardRead'}
            onPress={onClose}
          />
        </>
      }
    >
      <TapContent state={state} amountCents={quote.buyerTotalCents} />
    </Screen>
  );
}
