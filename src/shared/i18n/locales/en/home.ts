export const home = {
  greeting: 'Hello, {{name}}',
  profile: 'Profile',
  hideBalance: 'Hide balance',
  showBalance: 'Show balance',
  grossToday: 'Sales today',
  netToday: 'Net today',
  latestSales: 'Latest sales',
  seeAll: 'See all',
  actions: {
    charge: 'Charge',
    pix: 'Pix',
  },
} as const;
