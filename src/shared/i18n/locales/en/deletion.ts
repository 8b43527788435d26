export const deletion = {
  title: 'Delete account',
  submit: 'Delete my account',
  pinPurpose: 'To delete your account for good',
  password: 'Your password, to confirm',
  refused: {
    title: "You can't delete it yet",
    description: 'Settle these first, so no money is left behind.',
    reason: 'Settle the items above first.',
  },
  blockers: {
    balance: {
      title: 'Balance of {{amount}}',
      nextStep: 'The balance must be zero. Transfer it to another account.',
    },
    pending_movement: {
      title_one: '{{count}} pending payment',
      title_other: '{{count}} pending payments',
      nextStep: 'Wait for {{amount}} to be sent, or cancel what is scheduled.',
    },
    unsettled_sale: {
      title_one: '{{count}} sale to receive',
      title_other: '{{count}} sales to receive',
      nextStep: 'Wait for {{amount}} to reach your balance, then transfer it.',
    },
    open_charge: {
      title_one: '{{count}} open charge',
      title_other: '{{count}} open charges',
      nextStep: 'Customers can still pay {{amount}}. Cancel in Sales, or wait.',
    },
  },
  allowed: { title: 'Before you go', description: "Deleting your account can't be undone." },
  consequences: {
    access: {
      title: 'You lose access',
      message: 'Every device is signed out. Export your statement and sales first.',
    },
    payments: {
      title: 'You stop getting paid',
      message: 'Your Pix keys and card machines stop working.',
    },
    records: {
      title: 'Records are kept',
      message: 'We keep your registration and transactions, as the law requires.',
    },
    photos: {
      title: 'We erase the photos you sent',
      message: 'And your e-mail, address and phone number.',
    },
    identity: { title: 'A record is kept', message: 'Your identity and any review.' },
  },
  done: {
    title: 'Account deleted',
    description: 'Thank you for choosing Tilim. You can open a new account whenever you like.',
    dismiss: 'Done',
  },
} as const;
