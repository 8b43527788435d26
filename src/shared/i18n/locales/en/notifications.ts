export const notifications = {
  title: 'Notifications',
  titleWithUnread_one: 'Notifications, {{count}} unread',
  titleWithUnread_other: 'Notifications, {{count}} unread',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  unread: 'New',
  markAllRead: 'Mark all as read',
  channelName: 'Sales and account',
  unavailableWhileBlocked: 'You can see the details once your account is unblocked.',
  summary: {
    title_one: '{{count}} new notification',
    title_other: '{{count}} new notifications',
    message: 'Tap to see what happened in your account.',
  },
  empty: {
    title: 'No notifications yet',
    message: 'When a sale is paid or money arrives, you will see it here.',
  },
  denied: {
    title: 'Alerts are off',
    message: 'Know as soon as a sale is paid.',
    action: 'Turn on',
  },
  types: {
    sale_paid: { title: 'Sale paid', message: '{{amount}}' },
    sales_settled: { title: 'Sales deposited', message: '{{amount}} added to your balance' },
    money_received: { title: 'Money received', message: '{{amount}}' },
    transfer_failed: { title: 'Payment not sent', message: '{{amount}} is back in your balance' },
    transfer_reversed: { title: 'Payment returned', message: '{{amount}} is back in your balance' },
    application_approved: { title: 'Account approved', message: 'You can start selling now.' },
    application_rejected: {
      title: 'Application not approved',
      message: 'See the reason and send it again.',
    },
    account_blocked: { title: 'Account blocked', message: 'Sales and payments are suspended.' },
    account_unblocked: { title: 'Account unblocked', message: 'You can sell and pay again.' },
    recovery_requested: {
      title: 'Access recovery requested',
      message: "If it wasn't you, cancel the request now.",
    },
  },
} as const;
