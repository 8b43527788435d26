export const performance = {
  emptyMessage: 'Your sales of the last 7 days turn into charts here.',
  grossSales: 'Gross sales',
  saleCount: 'Paid sales',
  thousands: '{{value}}K',
  millions: '{{value}}M',
  chartDay: '{{date}}: gross {{gross}}, net {{net}}',
  saleUnit_one: 'sale',
  saleUnit_other: 'sales',
} as const;
