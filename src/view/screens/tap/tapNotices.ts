import type { IllustrationName } from '../../../design-system';
import type { ReaderFailure, ReaderState } from '../../../hooks/tap/useCardReader';
import type { NfcUnavailableReason } from '../../../hooks/tap/useNfcAccess';

/** A reason why the reader is stopped. `refused`: the server did not accept the charge. */
export type TapNotice = NfcUnavailableReason | ReaderFailure | 'offline' | 'refused';

export type TapState = TapNotice | ReaderState | 'checking';

export const ILLUSTRATION_BY_NOTICE: Record<TapNotice, IllustrationName> = {
  consentRequired: 'contactless',
  contactlessRefused: 'cardError',
  creditUnavailable: 'cardError',
  debitUnavailable: 'cardError',
  nfcDisabled: 'contactless',
  nfcUnsupported: 'permissionDenied',
  offline: 'offline',
  readerFailed: 'cardError',
  refused: 'error',
  timeout: 'contactless',
  unsupportedCard: 'cardError',
  walletLocked: 'locked',
};

export function isTapNotice(state: TapState): state is TapNotice {
  return state in ILLUSTRATION_BY_NOTICE;
}
