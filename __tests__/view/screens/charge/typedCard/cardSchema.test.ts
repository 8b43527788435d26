import { i18n } from '../../../../../src/shared/i18n/i18n';
import { createCardSchema } from '../../../../../src/view/screens/charge/typedCard/cardSchema';

const schema = createCardSchema(i18n.t, '2027-01-08');
const CARD = {
  number: '5555 5555 5555 4444',
  expiry: '01/27',
  cvv: '123',
  holderName: 'ANA SOUZA',
};

it('removes the mask and stray spaces', () => {
  expect(schema.parse({ ...CARD, holderName: ' ANA\u00a0 SOUZA ' })).toEqual({
    ...CARD,
    number: '5555555555554444',
  });
});

it.each([
  [{ number: '5555 5555 5555 4445' }, 'Check the card number.'],
  [{ number: '5555 5555' }, 'Check the card number.'],
  [{ expiry: '12/26' }, 'Card expired.'],
  [{ expiry: '13/29' }, 'Check the date.'],
  [{ cvv: '12' }, 'Use 3 or 4 digits.'],
  [{ holderName: '  ' }, 'Type the name as it is on the card.'],
])('rejects %j with "%s"', (overrides, expected) => {
  const { error } = schema.safeParse({ ...CARD, ...overrides });

  expect(error.issues.map(issue => issue.message)).toEqual([expected]);
});
