export const account = {
  branchAndNumber: 'Branch {{branch}} · Account {{number}}',
  available: 'Available balance',
  blocked: 'Blocked',
  closingBalance: 'Balance {{amount}}',
  empty: {
    title: 'Your statement is empty',
    message: 'Sales deposits and transfers appear here.',
  },
} as const;
