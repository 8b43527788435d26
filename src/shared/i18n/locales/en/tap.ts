export const tap = {
  allowNfc: 'Allow NFC',
  openSettings: 'Open settings',
  installmentTerms: 'Credit · {{installments}} × {{amount}}',
  prompts: {
    waiting: {
      title: 'Hold card to the phone',
      message: 'Touch it to the back of the phone and hold until it vibrates.',
    },
    cardRemoved: {
      title: 'Card removed too soon',
      message: 'Touch it to the phone again and hold until it vibrates.',
    },
    reading: { title: 'Reading the card…', message: 'Keep it still for a moment.' },
    cardRead: { title: 'Authorizing…', message: 'Card read. You can remove it now.' },
  },
  notices: {
    consentRequired: {
      title: 'Use NFC to read cards?',
      message:
        'Tilim reads a card only while a charge is on screen, and never saves its number on this phone.',
    },
    nfcDisabled: {
      title: 'NFC is switched off',
      message: "Switch it on in the phone's settings. This charge will be waiting for you.",
    },
    nfcUnsupported: {
      title: "This phone can't accept contactless cards",
      message: 'You can still charge with a card machine, Pix, a link or a typed card.',
    },
    offline: {
      title: 'Waiting for a connection',
      message: 'The card can be read as soon as the internet is back.',
    },
    refused: { title: "The charge didn't go through", message: 'The card was not charged.' },
    timeout: {
      title: 'No card detected',
      message: 'Nothing was charged. Try again, with the card close to the rear camera.',
    },
    unsupportedCard: {
      title: "This card isn't accepted",
      message: 'Use a contactless Visa, Mastercard or Elo, on a card, phone or watch.',
    },
    creditUnavailable: {
      title: 'This card has debit only',
      message: 'Try another card, or go back and choose debit.',
    },
    debitUnavailable: {
      title: 'This card has credit only',
      message: 'Try another card, or go back and choose credit.',
    },
    contactlessRefused: {
      title: 'This card must be inserted',
      message: 'Nothing was charged. Use a card machine, or try another card.',
    },
    walletLocked: {
      title: 'Unlock the digital wallet',
      message: 'The customer needs to unlock their phone or watch, then tap it again.',
    },
    readerFailed: {
      title: "We couldn't read the card",
      message: 'Nothing was charged. Try again, with one card at a time.',
    },
  },
} as const;
