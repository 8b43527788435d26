export const tabs = {
  home: 'Home',
  sales: 'Sales',
  performance: 'Performance',
  account: 'Account',
  updateFailed: "We couldn't update this",
} as const;
