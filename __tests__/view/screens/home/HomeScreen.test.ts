import { screen } from '@testing-library/react-native';
import { apiMock, buildProblem } from '../../../support/apiMock';
import { buildAccount, buildSalesSummary } from '../../../support/fixtures';
import { pressButton, pressTab, renderApp } from '../../../support/renderApp';

it("shows today's gross and net, not the week's", async () => {
  const series = [
    { startDate: '2027-01-07', saleCount: 1, grossCents: 5_000, netCents: 4_900 },
    { startDate: '2027-01-08', saleCount: 2, grossCents: 184_640, netCents: 181_562 },
  ].map(day => ({ ...day, endDate: day.startDate }));
  apiMock.onGet('/sales/summary').reply(200, buildSalesSummary({ series }));

  await renderApp();

  expect(await screen.findByText('R$1,846.40')).toBeOnTheScreen();
  expect(screen.getByText('R$1,815.62')).toBeOnTheScreen();
});

it('keeps the balance masked after a restart', async () => {
  const { device } = await renderApp();
  await screen.findByText('R$1,000.00');
  await pressButton('Hide balance');
  screen.unmount();

  await renderApp({ device });
  await screen.findByText('No sales yet');

  expect(screen.getByRole('button', { name: 'Show balance' })).toBeOnTheScreen();
  expect(screen.queryByText('R$1,000.00')).not.toBeOnTheScreen();
});

it('updates the balance when the user returns to the tab', async () => {
  await renderApp();
  await pressTab('Sales');
  apiMock.onGet('/account').reply(200, buildAccount({ availableCents: 190_000 }));

  await pressTab('Home');

  expect(await screen.findByText('R$1,900.00')).toBeOnTheScreen();
});

it('warns when the balance on screen could not be updated', async () => {
  await renderApp();
  await pressTab('Sales');
  apiMock.onGet('/account').reply(...buildProblem(500, 'internal_error'));

  await pressTab('Home');

  expect(await screen.findByText("We couldn't update this")).toBeOnTheScreen();
});

it('shows what is still to arrive, and when the next part does', async () => {
  const items = [
    { settlementDate: '2025-01-10', saleCount: 1, netCents: 10_000 },
    { settlementDate: '2025-01-13', saleCount: 1, netCents: 5_000 },
  ];
  apiMock.onGet('/receivables').reply(200, { saleCount: 2, netCents: 15_000, items });

  await renderApp();

  expect(await screen.findByText('R$150.00 to receive')).toBeOnTheScreen();
  expect(screen.getByText('R$100.00 arrives Friday, January 10')).toBeOnTheScreen();
});

it('masks the receivables with the balance', async () => {
  const receivable = { settlementDate: '2025-01-10', saleCount: 1, netCents: 10_000 };
  apiMock.onGet('/receivables').reply(200, { ...receivable, items: [receivable] });
  await renderApp();

  await pressButton('Hide balance');

  expect(await screen.findByText('R$ •••• to receive')).toBeOnTheScreen();
});
