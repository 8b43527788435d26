export const status = {
  title: 'Your account',
  underReview: {
    title: 'Under review',
    message: "We're checking your details. You can sell as soon as they are approved.",
  },
  rejected: {
    title: 'Application not approved',
    message: 'Reason: {{reason}}',
  },
  blocked: {
    title: 'Account blocked',
    message: "You can't sell or move money while the account is blocked.",
  },
} as const;
