import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { getBusinessDate } from '../../../domain/isoDate';
import type { ContactlessCard } from '../../services/api/schema.generated';
import { NfcError } from '../../services/device/NfcError';
import { EmvError, type EmvErrorCode } from '../../services/emv/EmvError';
import { readCard } from '../../services/emv/readCard';
import type { ChargeQuote } from '../charge/chargeQuote';
import { useDeviceServices } from '../useDeviceServices';
import { useIsForeground } from '../useIsForeground';

const CARD_TIMEOUT_MS = 60_000;

const FAILURE_BY_EMV_ERROR = {
  contactless_refused: 'contactlessRefused',
  credit_unavailable: 'creditUnavailable',
  debit_unavailable: 'debitUnavailable',
  malformed_response: 'readerFailed',
  unsupported_card: 'unsupportedCard',
  wallet_locked: 'walletLocked',
} as const satisfies Record<EmvErrorCode, string>;

/** In `cardRemoved` the reader is already waiting for the card again. */
const ACTIVE_STATES = ['waiting', 'cardRemoved', 'reading'] as const;

export type ReaderFailure = (typeof FAILURE_BY_EMV_ERROR)[EmvErrorCode] | 'timeout';
export type ReaderState = (typeof ACTIVE_STATES)[number] | 'cardRead' | ReaderFailure;

interface CardReaderOptions {
  quote: ChargeQuote;
  isEnabled: boolean;
  /** Called at most once until `restartReader`. The hook keeps no reference to `card`. */
  onCardRead(card: ContactlessCard): void;
}

interface CardReader {
  state: ReaderState;
  restartReader(): void;
}

function getStateAfterError(error: unknown): ReaderState {
  if (error instanceof EmvError) {
    return FAILURE_BY_EMV_ERROR[error.code];
  }
  return error instanceof NfcError && error.code === 'card_removed'
    ? 'cardRemoved'
    : 'readerFailed';
}

/** Reads one card for `quote`. The reader runs only while the screen is in the foreground. */
export function useCardReader({ quote, isEnabled, onCardRead }: CardReaderOptions): CardReader {
  const { haptics, nfc, random } = useDeviceServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [state, setState] = useState<ReaderState>('waiting');
  const [sessionCount, setSessionCount] = useState(0);
  const reportCard = useEffectEvent(onCardRead);
  const isActive =
    isEnabled && isFocused && isForeground && ACTIVE_STATES.some(name => name === state);
  const { buyerTotalCents, cardFunding } = quote;

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let isEnded = false;

    function endSession(nextState: ReaderState, emvData?: string): void {
      if (isEnded) {
        return;
      }
      isEnded = true;
      setState(nextState);
      setSessionCount(sessionCount + 1);
      haptics.vibrate(emvData ? 'success' : 'error');
      if (emvData) {
        reportCard({ emvData });
      }
    }

    async function runSession(): Promise<string> {
      await nfc.connect();
      clearTimeout(timer);
      if (isEnded) {
        throw new NfcError('canceled');
      }
      setState('reading');
      return readCard(nfc.transceive, {
        amountCents: buyerTotalCents,
        cardFunding: cardFunding ?? 'credit',
        date: getBusinessDate(new Date()),
        // The first four bytes of a version 4 UUID are all random.
        unpredictableNumber: random.createUuid().slice(0, 8),
      });
    }

    const timer = setTimeout(() => endSession('timeout'), CARD_TIMEOUT_MS);
    runSession().then(
      emvData => endSession('cardRead', emvData),
      error => endSession(getStateAfterError(error)),
    );
    return () => {
      isEnded = true;
      clearTimeout(timer);
      setState(current => (current === 'reading' ? 'waiting' : current));
      nfc.release();
    };
  }, [isActive, sessionCount, buyerTotalCents, cardFunding, haptics, nfc, random]);

  return { state, restartReader: () => setState('waiting') };
}
