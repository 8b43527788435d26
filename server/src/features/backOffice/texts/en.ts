import type {
  AuditAction,
  DocumentKind,
  MerchantStatus,
  RecoveryStatus,
} from '../../../database/schema.generated';

type DecisionTexts = Record<Exclude<AuditAction, 'signed_in'>, string>;

export const en = {
  name: 'Back office',
  signOut: 'Sign out',
  sections: {
    applications: 'Applications',
    recoveries: 'Recoveries',
    merchants: 'Merchants',
    auditLog: 'Audit log',
  },
  signIn: {
    title: 'Reviewer sign-in',
    description: 'For the Tilim compliance team. Merchants sign in on the app.',
    password: 'Password',
    submit: 'Sign in',
    refused: 'The e-mail or password is incorrect.',
    formatRateLimit: (minutes: number) => `Too many attempts. Try again in ${minutes} min.`,
  },
  fields: {
    merchant: 'Merchant',
    legalName: { CPF: 'Full name', CNPJ: 'Legal name' },
    birthOrOpeningDate: { CPF: 'Date of birth', CNPJ: 'Opening date' },
    tradeName: 'Trade name',
    taxId: 'CPF or CNPJ',
    email: 'E-mail',
    phone: 'Mobile',
    address: 'Address',
    postalCode: 'Postal code',
    status: 'Status',
    createdAt: 'Registered',
    submittedAt: 'Submitted',
    requestedAt: 'Requested',
    expiresAt: 'Valid until',
    device: 'Device',
    action: 'Action',
    reviewer: 'Reviewer',
    occurredAt: 'When',
    amountOwed: 'Amount owed',
    reversedAt: 'Came back',
  },
  statuses: {
    draft: 'Incomplete',
    pending_review: 'Under review',
    active: 'Active',
    rejected: 'Rejected',
    blocked: 'Blocked',
    deleted: 'Deleted',
    pending: 'Under review',
    approved: 'Approved',
    canceled: 'Canceled',
    completed: 'Completed',
    expired: 'Expired',
  } satisfies Record<MerchantStatus | RecoveryStatus | 'expired', string>,
  formatQueueLimit: (shownCount: number, totalCount: number) =>
    `Showing the ${shownCount} oldest of ${totalCount}.`,
  applications: {
    description: 'Complete applications waiting for a decision, oldest first.',
    empty: {
      title: 'No applications waiting',
      message: 'An application appears here as soon as a merchant sends the last photo.',
    },
  },
  recoveries: {
    description: 'People who forgot their password or PIN, oldest first.',
    empty: {
      title: 'No recoveries waiting',
      message: 'A request appears here when a merchant sends a new selfie from the app.',
    },
  },
  merchants: {
    description: 'Every account, newest first.',
    searchLabel: 'Name, e-mail, CPF, CNPJ or mobile',
    search: 'Search',
    hasMore: 'There are more accounts. Narrow the search to find the one you need.',
    empty: {
      title: 'No merchant found',
      message: 'Try part of the name or e-mail, or the whole CPF, CNPJ or mobile number.',
    },
  },
  unclaimed: {
    title: 'Money to return',
    openList: 'See who is owed',
    formatAccountCount: (accountCount: number) =>
      accountCount === 1
        ? 'Money to return to 1 former merchant'
        : `Money to return to ${accountCount} former merchants`,
    formatLastReversal: (dateTime: string) => `The latest payment came back on ${dateTime}.`,
    formatAmountOwed: (amount: string) => `${amount} to return to this merchant`,
    guidance: {
      title: 'These payments came back after the account was deleted',
      message:
        'Ask the merchant where to send the money, record the return, and then have the finance team pay it.',
    },
    empty: {
      title: 'Nothing to return',
      message: 'A deleted account appears here when another bank sends one of its payments back.',
    },
  },
  auditLog: {
    description: 'Who did what, newest first, in Brasília time.',
    newest: 'Newest',
    older: 'Older',
  },
  merchant: {
    data: 'Registration data',
    history: 'History',
    noHistory: 'No decisions yet.',
    stale: {
      title: 'Your decision was not saved',
      message: 'This account changed after you opened the page. Check the current data below.',
    },
    guidance: {
      draft: 'The merchant has not finished the application, so there is nothing to decide yet.',
      pending_review:
        'Check that the ID is legible, matches the data and shows the person in the selfie.',
      active: 'Blocking stops new charges and transfers at once. The merchant is notified.',
      rejected: 'The application returns to the queue when the merchant sends it again.',
      blocked: 'Unblocking lets the merchant charge and move money again.',
      deleted: 'The merchant deleted this account. Its records are retained.',
    } satisfies Record<MerchantStatus, string>,
    reasons: {
      application_rejected: {
        label: 'Reason for rejecting',
        hint: 'The merchant reads this in the app. Say what to fix.',
      },
      balance_returned: {
        label: 'Where the money goes',
        hint: 'A Pix key or bank account in the merchant’s name. Record it before it is paid.',
      },
      account_blocked: { label: 'Reason for blocking', hint: 'Only reviewers see this.' },
    },
    formatReasonError: (maxLength: number) => `Fill this in, with up to ${maxLength} characters.`,
  },
  recovery: {
    title: 'Access recovery',
    comparison: 'Compare the photos',
    data: 'Request',
    openAccount: 'View the account',
    guidance:
      'Approve only if the face and the ID are those of the registration. The device that asked can then set a new password and PIN.',
    closed: 'This request no longer needs a decision.',
    stale: {
      title: 'Your decision was not saved',
      message: 'This request was canceled, expired or was decided after you opened the page.',
    },
  },
  photos: {
    title: 'Photos',
    hint: 'Select a photo to see it full size.',
    missing: 'Not sent',
    kinds: {
      id_front: 'ID front',
      id_back: 'ID back',
      selfie: 'Registration selfie',
    } satisfies Record<DocumentKind, string>,
    recoverySelfie: 'New selfie with ID',
  },
  decision: 'Decision',
  decisions: {
    application_approved: 'Approve application',
    application_rejected: 'Reject application',
    account_blocked: 'Block account',
    account_unblocked: 'Unblock account',
    balance_returned: 'Record the return',
    recovery_approved: 'Approve recovery',
    recovery_rejected: 'Reject recovery',
  } satisfies DecisionTexts,
  actions: {
    signed_in: 'Signed in',
    application_approved: 'Application approved',
    application_rejected: 'Application rejected',
    account_blocked: 'Account blocked',
    account_unblocked: 'Account unblocked',
    balance_returned: 'Return recorded',
    recovery_approved: 'Recovery approved',
    recovery_rejected: 'Recovery rejected',
  } satisfies Record<AuditAction, string>,
  savedMessage: 'The decision is in the audit log.',
};
