import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../support/apiMock';
import { fillFields, pressButton, renderScreen } from '../../../support/renderApp';

const RECIPIENTS = [
  { accountId: 'account-2', name: 'Otávio Prado', tradeName: null, maskedTaxId: '***.982.247-**' },
  {
    accountId: 'account-3',
    name: 'Prado Alimentos Ltda.',
    tradeName: 'Café do Porto',
    maskedTaxId: '99.887.766/0001-05',
  },
];

async function searchSharedPhone() {
  apiMock.onPost('/p2p/lookup').reply(200, { items: RECIPIENTS });
  const app = await renderScreen('P2pRecipient');
  await fillFields({ 'Phone, CPF or CNPJ': '(48) 99123-4567' });
  await pressButton('Find account');
  return app;
}

it('shows the trade name of a matching account', async () => {
  await searchSharedPhone();

  expect(await screen.findByRole('button', { name: /Café do Porto/ })).toBeOnTheScreen();
});

it('continues to the amount with the selected account', async () => {
  const { navigation } = await searchSharedPhone();

  await pressButton(/Prado Alimentos/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'OutgoingAmount',
    params: { draft: { target: { accountId: 'account-3' } } },
  });
});
