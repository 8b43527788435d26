export const recovery = {
  title: 'Recover access',
  view: 'View',
  request: {
    heading: "Let's confirm it's you",
    description:
      'Send a selfie holding your ID. Once we approve it, you set a new password and PIN.',
    email: 'Account e-mail',
    taxId: 'Account CPF or CNPJ',
    note: 'Use a phone you can keep with you: only this one can finish the recovery.',
    submit: 'Take the selfie',
  },
  pending: {
    title: 'Recovery under review',
    message: 'If the details and the selfie match an account, the approval appears here.',
    deadline: 'Expires: {{time}}',
    sent: 'Selfie sent',
    next: 'Create a new password and PIN',
  },
  withdraw: {
    action: 'Cancel request',
    title: 'Cancel this request?',
    message: 'You can send another one, with a new selfie.',
    confirm: 'Yes, cancel',
    keep: 'Keep waiting',
  },
  expired: {
    title: 'Request expired',
    message:
      "It wasn't approved or used in time. Check the e-mail and the CPF or CNPJ, and send a clear selfie.\n\nIf you have just set a new password, sign in with it.",
    restart: 'Send a new request',
  },
  approved: {
    title: 'Recovery approved',
    heading: 'Create a new password',
    description: 'Your new PIN comes next. Every other phone will be signed out.',
    password: 'New password',
  },
  alert: {
    title: 'Security alert',
    banner: 'Another phone asked to reset your password and PIN',
    review: 'Review',
    heading: 'Was this you?',
    description:
      "If we approve it, that phone sets a new password and PIN, and you're signed out here.",
    unknownDevice: 'Unknown phone',
    cancel: "It wasn't me: cancel",
    note: "If it was you, there's nothing to do here.",
    canceled: 'Request canceled',
    emptyTitle: 'No open requests',
    emptyMessage: 'No other phone is asking to reset your password or PIN.',
  },
} as const;
