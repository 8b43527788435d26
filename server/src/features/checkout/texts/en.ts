import type { DeclineReason } from '../../../processor/cards';
import type { CardFormErrorCode } from '../cardFormErrors';

export const en = {
  securePayment: 'Secure payment',
  formatPageTitle: (amount: string, shopName: string) => `Pay ${amount} to ${shopName}`,
  total: 'Total to pay',
  singleInstallment: 'Credit, in full',
  formatInstallments: (count: number, amount: string) => `${count} × ${amount}`,
  formatLastInstallment: (amount: string) => `last one ${amount}`,
  fields: {
    shop: 'Shop',
    description: 'For',
    price: 'Price',
    surcharge: 'Payment surcharge',
    expiresAt: 'Link valid until',
    payer: 'Payer',
    payerTaxId: "Payer's tax ID",
    method: 'Paid by',
    card: 'Card',
    installments: 'Installments',
    lastInstallment: 'Last installment',
    authorizationCode: 'Authorization',
    refundedAt: 'Refunded',
  },
  form: {
    title: 'Credit card',
    acceptedBrands: 'Visa, Mastercard, Elo, American Express and other brands',
    number: 'Card number',
    expiry: 'Expiry',
    expiryPlaceholder: 'MM/YY',
    cvv: 'Security code',
    holderName: 'Name on card',
    holderNamePlaceholder: 'As printed on the card',
    formatSubmit: (amount: string) => `Pay ${amount}`,
    submitting: 'Processing…',
    privacy: "We don't store your card, and the shop never sees its number.",
    errors: {
      invalidNumber: 'Check the card number.',
      invalidExpiry: 'Use month and year, as MM/YY.',
      expired: 'This card has expired.',
      invalidCvv: 'Enter the 3 or 4 digits.',
      missingHolderName: 'Enter the name printed on the card.',
    } satisfies Record<CardFormErrorCode, string>,
    invalid: {
      title: 'Check the card details',
      message: 'Nothing was charged. For your security, enter the number and the code again.',
    },
    notCompleted: {
      title: "The payment didn't go through",
      message: 'Nothing was charged. Enter your card to try again.',
    },
    rateLimitTitle: 'Too many attempts',
    formatRateLimit: (minutes: number) =>
      `Nothing was charged. Try again in ${minutes} min, or ask the shop for another way to pay.`,
    declinedTitle: 'Payment declined. Nothing was charged.',
    declines: {
      insufficient_funds: "The card's limit is not enough. Try another card.",
      card_expired: 'The card has expired. Try another card.',
      invalid_card: "The bank didn't recognize the card details. Check them and try again.",
      card_blocked: 'The card is blocked. Contact your bank or try another card.',
      pin_required: "This card can't be used without its PIN. Try another card.",
      issuer_declined: "The purchase wasn't approved. Contact your bank or try another card.",
      processing_error: 'The card network failed. You can try the same card again.',
    } satisfies Record<DeclineReason, string>,
  },
  processing: {
    title: 'Confirming the payment',
    message:
      "We're waiting for the bank's answer. This page updates by itself, so there is no need to pay again.",
  },
  receipt: {
    approved: 'Payment approved',
    paid: { link: 'This link has been paid', slip: 'This slip has been paid' },
    refunded: 'Payment refunded',
    refundedNote: {
      title: 'The shop returned the full amount',
      message: 'Your bank decides when it shows on your statement.',
    },
    duplicateNote: {
      title: 'No new charge was made',
      message: 'This link accepts one payment, and it is the one below.',
    },
    print: 'Save or print the receipt',
  },
  closed: {
    link: {
      expired: 'This link has expired',
      canceled: 'This link was canceled',
      unavailable: 'This link is unavailable',
    },
    slip: {
      expired: 'This slip has expired',
      canceled: 'This slip was canceled',
      unavailable: 'This slip is unavailable',
    },
    formatAdvice: (shopName: string) => `To pay, ask ${shopName} for a new charge.`,
    slipNote: 'Already paid? The receipt appears here once the bank confirms it.',
  },
  slip: {
    title: 'Bank slip',
    status: 'Awaiting payment',
    formatDueDate: (date: string) => `Due ${date}`,
    formatLastPaymentDate: (date: string) =>
      `Banks are closed on the due date, so you can pay until ${date}.`,
    barcode: 'Barcode of the slip',
    copy: 'Copy the code',
    copied: 'Code copied. Paste it in your bank app.',
    copyFailed: "We couldn't copy it. Press and hold the code to copy it.",
    download: 'Download PDF (Portuguese)',
    steps: [
      'Copy the code or download the slip.',
      'In your bank app, choose to pay a bill and paste or scan the code.',
      'The receipt appears here once the bank confirms, in up to 3 business days.',
    ],
    registering: {
      title: 'Preparing the slip',
      message: 'The bank is registering it. This page updates by itself.',
    },
  },
};
