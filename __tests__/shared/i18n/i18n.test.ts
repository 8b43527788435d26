import { ApiError } from '../../../src/services/api/ApiError';
import { getErrorMessage } from '../../../src/shared/i18n/getErrorMessage';
import { i18n } from '../../../src/shared/i18n/i18n';
import { getLanguageOfLocale } from '../../../src/shared/i18n/language';

it.each([
  ['pt-BR', 'pt'],
  ['pt', 'pt'],
  ['es-AR', 'en'],
])('maps the locale %s to %s', (locale, expected) => {
  expect(getLanguageOfLocale(locale)).toBe(expected);
});

it.each([
  [0, 'Restam 0 tentativas.'],
  [1, 'Resta 1 tentativa.'],
  [1_000_000, 'Restam 1000000 tentativas.'],
])('uses the Brazilian plural for %i', (count, expected) => {
  expect(i18n.t('pin.wrongPin', { count, lng: 'pt' })).toContain(expected);
});

it('gives an unknown error code the generic message', () => {
  expect(getErrorMessage(new ApiError('added_later'), i18n.t)).toBe(
    'Something went wrong. Try again in a moment.',
  );
});
