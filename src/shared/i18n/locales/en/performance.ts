export const performance = {
  noRecentSales: 'No sales in the last 7 days',
  emptyMessage: 'Make a charge to see your charts here.',
  grossSales: 'Gross sales',
  saleCount: 'Paid sales',
  thousands: '{{value}}K',
  millions: '{{value}}M',
  chartDay: '{{date}}: gross {{gross}}, net {{net}}',
  saleUnit_one: 'sale',
  saleUnit_other: 'sales',
} as const;
