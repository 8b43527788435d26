import { expect, it } from 'vitest';
import { createTextSchema } from '../../src/http/validation';

it.each([
  ['composes accents', 'Cafe\u0301', 'Café'],
  ['joins lines', ' Vestido\r\nde\u00a0 linho ', 'Vestido de linho'],
  ['removes invisible characters', '\u202aVes\u00adti\u200bdo\u202c', 'Vestido'],
  ['keeps an emoji whole', 'Bolo 👩\u200d🍳', 'Bolo 👩\u200d🍳'],
])('a text field %s', (_description, text, expectedText) => {
  expect(createTextSchema(140).parse(text)).toBe(expectedText);
});
