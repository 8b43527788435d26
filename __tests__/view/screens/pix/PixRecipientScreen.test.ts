import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock, buildProblem } from '../../../support/apiMock';
import { pressButton, renderScreen } from '../../../support/renderApp';

function buildLookup(lookupId, name, keyType, amountCents = null) {
  return {
    lookupId,
    pixKey: { type: keyType, value: '11987654374' },
    recipient: { name, maskedTaxId: '***.777.888-**', bankName: 'Banco do Brasil' },
    amountCents,
  };
}

async function submitKey() {
  const { navigation } = await renderScreen('PixRecipient');
  fireEvent.changeText(screen.getByLabelText(/^Pix key/), '11987654374');
  await pressButton('Continue');
  return navigation;
}

it('lets the user choose when the digits are both a CPF and a phone', async () => {
  const items = [
    buildLookup('cpf-lookup', 'Carla Tavares', 'cpf'),
    buildLookup('phone-lookup', 'Paulo Nogueira', 'phone'),
  ];
  apiMock.onPost('/pix/lookup').reply(200, { items });
  const navigation = await submitKey();

  await pressButton(/Paulo Nogueira/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'OutgoingAmount',
    params: { draft: { target: { lookupId: 'phone-lookup' } } },
  });
});

it('skips the keypad for a fixed amount', async () => {
  apiMock
    .onPost('/pix/lookup')
    .reply(200, { items: [buildLookup('lookup-1', 'Carla Tavares', 'cpf', 4_250)] });

  const navigation = await submitKey();

  expect(await screen.findByText('R$42.50')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('OutgoingReview');
});

it("shows the server's refusal beside the field", async () => {
  apiMock.onPost('/pix/lookup').reply(...buildProblem(404, 'recipient_not_found'));

  await submitKey();

  expect(
    await screen.findByText("We couldn't find an account with these details."),
  ).toBeOnTheScreen();
});

it('says that a pasted text is over the length limit', async () => {
  apiMock.onPost('/pix/lookup').reply(...buildProblem(422, 'validation_failed'));

  await submitKey();

  expect(await screen.findByText(/^This text is too long/)).toBeOnTheScreen();
});
