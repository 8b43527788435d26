import { expect, it } from 'vitest';
import { parsePhone } from '../../src/formats/phone';

it.each([
  ['(48) 99123-0456', '+5548991230456'],
  ['+5548991230456', '+5548991230456'],
  ['55991230456', '+5555991230456'],
])('converts %s to %s', (text, expectedPhone) => {
  expect(parsePhone(text)).toBe(expectedPhone);
});

it.each([
  ['a landline', '(48) 3222-0456'],
  ['an area code that does not exist', '(39) 99123-0456'],
  ['a foreign number', '+351 912 345 678'],
])('returns null for %s', (_description, text) => {
  expect(parsePhone(text)).toBeNull();
});
