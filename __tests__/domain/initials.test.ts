import { getInitials } from '../../domain/initials';

it.each([
  ["Marina D'Ávila Confecções Ltda.", 'MD'],
  ['Cooperativa das Rendeiras', 'CR'],
  ['Pão & Cia', 'PC'],
  ['🌸 Flores da Bia', 'FB'],
  ['ótica', 'Ó'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
