import { screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { apiMock, buildProblem, getPostedBodies } from '../../../support/apiMock';
import { fillFields, pressButton, renderApp } from '../../../support/renderApp';

const IDENTITY = { 'Full name': 'Marina Souza', CPF: '52998224725', 'Date of birth': '03141991' };
const CONTACT = {
  'Mobile number': '48991230001',
  'E-mail': 'marina@example.com',
  Password: 'correct horse',
};
const ADDRESS = {
  'Postal code (CEP)': '88062000',
  Street: 'Rua das Rendeiras',
  Number: '120',
  District: 'Lagoa',
  City: 'Florianópolis',
  'State (UF)': 'sc',
};

async function submitSteps(...steps) {
  for (const fields of steps) {
    await fillFields(fields);
    await pressButton('Continue');
  }
}

beforeEach(async () => {
  await renderApp({ isSignedIn: false });
  await pressButton('Open my account');
});

it.each([
  ['Enter your first and last name, with letters only.', [{ ...IDENTITY, 'Full name': 'Marina' }]],
  ['Enter a valid date, as MM/DD/YYYY.', [{ ...IDENTITY, 'Date of birth': '02301991' }]],
  ['Use at least 8 characters.', [IDENTITY, { ...CONTACT, Password: 'short' }]],
  ['Use a code, such as SP.', [IDENTITY, CONTACT, { ...ADDRESS, 'State (UF)': 'XX' }]],
])('stops at "%s"', async (expectedError, steps) => {
  await submitSteps(...steps);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('accepts a company whose CNPJ has letters', async () => {
  await userEvent.press(screen.getByRole('radio', { name: 'Company' }));

  await submitSteps({
    'Legal name': 'Studio 21 Ltda.',
    CNPJ: '12abc34501de35',
    'Opening date': '01052024',
  });

  expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
});

it('fills the date from the picker', async () => {
  await pressButton('Open calendar');
  await fillFields({ 'Simulated date': '1991-03-14' });

  await pressButton(/confirm/i);

  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('03/14/1991');
});

it('keeps what was typed when going back and forward', async () => {
  await submitSteps(IDENTITY);
  await fillFields(CONTACT);

  await pressButton('Back');
  expect(screen.getByLabelText('CPF')).toHaveDisplayValue('529.982.247-25');
  await pressButton('Continue');

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('(48) 99123-0001');
});

it('asks before discarding typed text', async () => {
  await fillFields(IDENTITY);

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it('sends the three steps in one request', async () => {
  await submitSteps(IDENTITY, CONTACT, ADDRESS);

  expect(getPostedBodies('/auth/register')).toMatchObject([
    { birthOrOpeningDate: '1991-03-14', password: 'correct horse', address: { state: 'SC' } },
  ]);
});

it('dismisses the keyboard after the last field', async () => {
  await submitSteps(IDENTITY, CONTACT);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await submitSteps(ADDRESS);

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('when the tax ID is taken', () => {
  beforeEach(async () => {
    const fieldErrors = [{ field: 'taxId', code: 'tax_id_taken' }];
    apiMock.onPost('/auth/register').reply(...buildProblem(409, 'tax_id_taken', { fieldErrors }));
    await submitSteps(IDENTITY, CONTACT, ADDRESS);
  });

  it('returns to that field', async () => {
    expect(await screen.findByText('This CPF or CNPJ already has an account.')).toBeOnTheScreen();
    expect(screen.getByLabelText('CPF')).toHaveDisplayValue('529.982.247-25');
  });

  it('continues with another one', async () => {
    await submitSteps({ CPF: '12345678909' });

    expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
  });
});

it('switches to a company when a CNPJ is pasted as the CPF', async () => {
  await fillFields({ CPF: '11.222.333/0001-81' });

  expect(screen.getByLabelText('CNPJ')).toHaveDisplayValue('11.222.333/0001-81');
});
