export const tabs = {
  home: 'Home',
  sales: 'Sales',
  performance: 'Performance',
  account: 'Account',
} as const;
