import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parsePixKey } from '../../src/formats/pixKey';
import { arbitraryText, PROPERTY_OPTIONS } from './arbitraries';

const RANDOM_KEY = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

it.each([
  ['007.315.824-03', 'cpf', '00731582403'],
  ['31812345674', 'cpf', '31812345674'],
  ['uk.vdk.9ft/y4a7-17', 'cnpj', 'UKVDK9FTY4A717'],
  ['\u202a+55 48 99123\u20110456\u202c', 'phone', '+5548991230456'],
  ['048 99123-0456', 'phone', '+5548991230456'],
  ['Caixa@Flores.Example\n', 'email', 'caixa@flores.example'],
  ['7C9E6679-7425-40DE-\n944B-E07FC1F90AE7', 'random', RANDOM_KEY],
  ['7c9e6679742540de944be07fc1f90ae7', 'random', RANDOM_KEY],
  ['Chave Pix: caixa@flores.example.', 'email', 'caixa@flores.example'],
  ['pix@flores.example', 'email', 'pix@flores.example'],
  ['CPF 21998765431', 'cpf', '21998765431'],
  ['CPF/CNPJ: 21998765431', 'cpf', '21998765431'],
  ['WhatsApp: 21998765431', 'phone', '+5521998765431'],
  [`Chave aleato\u0301ria: ${RANDOM_KEY}`, 'random', RANDOM_KEY],
  ['_caixa_@flores.example', 'email', '_caixa_@flores.example'],
  ['pix-caixa@flores.example', 'email', 'pix-caixa@flores.example'],
  ['Celular: 21998765431', 'phone', '+5521998765431'],
])('reads %j as one %s key', (text, type, value) => {
  expect(parsePixKey(text)).toEqual({ valid: true, candidates: [{ type, value }] });
});

it.each([
  '*caixa@flores.example*',
  '*Chave Pix:* _caixa@flores.example_',
  'Minha chave pix é “caixa@flores.example”.',
  'Chave Pix (e-mail): <caixa@flores.example>',
  '🔑 Pix - caixa@flores.example! 🙏🏽',
])('reads the key of the message %j', text => {
  expect(parsePixKey(text)).toMatchObject({ candidates: [{ value: 'caixa@flores.example' }] });
});

it('returns both keys for bare digits that are a CPF and a mobile number', () => {
  expect(parsePixKey('21998765431')).toEqual({
    valid: true,
    candidates: [
      { type: 'cpf', value: '21998765431' },
      { type: 'phone', value: '+5521998765431' },
    ],
  });
});

it.each([
  ['219.987.654-31', 'cpf'],
  ['219987654-31', 'cpf'],
  ['(21)998765431', 'phone'],
  ['21 998765431', 'phone'],
  ['2199876-5431', 'phone'],
])('resolves the grouped digits %s to a %s key', (text, type) => {
  expect(parsePixKey(text)).toMatchObject({ candidates: [{ type }] });
});

it.each([
  ['a mistyped CPF whose digits are a mobile number', '219.987.654-32'],
  ['a mistyped phone whose digits are a CPF', '31 81234-5674'],
  ['a mistyped CPF with its label', 'CPF 21998765432'],
  ['a masked e-mail address', '***xa@flores.example'],
  ['a message with two keys', 'Pix: caixa@flores.example Tel: 21 99876-5431'],
  ['an e-mail address over 77 characters', `${'c'.repeat(63)}@flores.example`],
  ['a random key with a non-hexadecimal character', RANDOM_KEY.replace('c', 'g')],
])('rejects %s', (_description, text) => {
  expect(parsePixKey(text)).toEqual({ valid: false });
});

it('rejects arbitrary text without throwing', () => {
  const property = fc.property(arbitraryText, text => {
    expect(parsePixKey(text).valid).toBe(false);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
