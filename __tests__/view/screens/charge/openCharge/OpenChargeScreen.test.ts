import { act, fireEvent, screen } from '@testing-library/react-native';
import { apiMock, buildProblem } from '../../../../support/apiMock';
import { mockPricing } from '../../../../support/charge';
import { buildSale } from '../../../../support/fixtures';
import { pressButton, renderScreen } from '../../../../support/renderApp';

const DIGITABLE_LINE = '00190500954014481606906809350314337370000000100';
const CHARGE_BY_METHOD = {
  link: { url: 'https://tilim.example/pay/abc' },
  slip: {
    url: 'https://tilim.example/slip/abc',
    digitableLine: DIGITABLE_LINE,
    payerName: 'Carla Tavares',
    dueDate: '2027-01-15',
  },
  pix: { pixCode: '000201010212' },
};

function buildOpenSale(method, overrides = {}) {
  const charge = { ...CHARGE_BY_METHOD[method], expiresAt: '2027-01-15T17:28:00.000Z' };
  return buildSale({ method, status: 'pending', paidAt: null, charge, ...overrides });
}

function renderCharge(sale) {
  mockPricing();
  apiMock.onGet(`/sales/${sale.id}`).reply(200, sale);
  return renderScreen('OpenCharge', { saleId: sale.id });
}

async function confirmCancellation() {
  await pressButton('Cancel link');
  await screen.findByText('Cancel this charge?');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Cancel link' })));
}

it.each(['link', 'slip', 'pix'])(
  "shows the buyer's total of a %s and not the net",
  async method => {
    await renderCharge(buildOpenSale(method, { buyerTotalCents: 100_000, netCents: 90_000 }));

    expect(await screen.findByText('R$1,000.00')).toBeOnTheScreen();
    expect(screen.queryByText(/900\.00/)).not.toBeOnTheScreen();
  },
);

it("copies a slip's line as digits only", async () => {
  const { device } = await renderCharge(buildOpenSale('slip'));

  await pressButton('Copy digitable line');

  expect(await device.clipboard.getText()).toBe(DIGITABLE_LINE);
});

it('shares a Pix code with no text around it', async () => {
  const { device } = await renderCharge(buildOpenSale('pix'));

  await pressButton('Share Pix code');

  expect(device.sharing.sharedTexts).toEqual(['000201010212']);
});

it('shares a link with its total', async () => {
  const { device } = await renderCharge(buildOpenSale('link'));

  await pressButton('Share link');

  expect(device.sharing.sharedTexts[0]).toContain(
    'a charge of R$1,000.00. Pay by card here:\nhttps://tilim.example/pay/abc',
  );
});

it.each(['expired', 'canceled'])('hides the code of a Pix sale that is %s', async status => {
  await renderCharge(buildOpenSale('pix', { status }));

  expect(await screen.findByText('This code no longer works')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy Pix code' })).not.toBeOnTheScreen();
});

it('charges the amount of an expired sale again', async () => {
  await renderCharge(buildOpenSale('pix', { status: 'expired', grossCents: 7_450 }));
  await screen.findByRole('button', { name: 'Charge again', disabled: false });

  await pressButton('Charge again');

  expect(screen.getByRole('button', { name: 'Charge R$74.50' })).toBeOnTheScreen();
});

it('shows the receipt when the payment precedes the cancellation', async () => {
  const paidSale = buildOpenSale('link', { status: 'paid', paidAt: '2027-01-08T17:30:00.000Z' });
  await renderCharge(buildOpenSale('link'));
  apiMock.onPost('/sales/sale-1/cancel').reply(() => {
    apiMock.onGet('/sales/sale-1').reply(200, paidSale);
    return [200, paidSale];
  });

  await confirmCancellation();

  expect(await screen.findByRole('heading', { name: 'Sale paid' })).toBeOnTheScreen();
});

it('reports a failed cancellation', async () => {
  apiMock.onPost('/sales/sale-1/cancel').reply(...buildProblem(409, 'sale_not_cancelable'));
  await renderCharge(buildOpenSale('link'));

  await confirmCancellation();

  expect(await screen.findByText("This sale can't be canceled.")).toBeOnTheScreen();
});
