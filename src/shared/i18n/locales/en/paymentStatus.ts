export const paymentStatus = {
  title: 'Checking status…',
  canceledTitle: 'Payment canceled',
  resend: 'Send again',
  cancel: 'Cancel this attempt',
  messages: {
    checking: "We're confirming this payment. Don't repeat it.",
    processing:
      "This is taking longer than usual. Don't repeat the payment: the result will appear here.",
    unreachable:
      "We can't confirm this payment yet. Don't repeat it: we'll check again when the connection is back.",
    notFound:
      "This payment hasn't reached us yet. You can cancel it or send it again: it won't count twice.",
    canceled: 'No money was moved, and this payment can no longer go through.',
  },
} as const;
