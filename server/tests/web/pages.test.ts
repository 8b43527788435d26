import { expect, it } from 'vitest';
import { requestAs } from '../support/server';

const PAGE_PATH = '/back-office/sign-in';

it('allows no inline script, other origin or framing', async () => {
  const { headers } = await requestAs().get(PAGE_PATH);

  expect(headers['content-security-policy']).toBe(
    "default-src 'self';form-action 'self';base-uri 'none';object-src 'none';frame-ancestors 'none'",
  );
});

it.each([
  [{}, 'pt-BR'],
  [{ 'Accept-Language': 'en-GB,en;q=0.9' }, 'en-US'],
  [{ 'Accept-Language': 'en-GB', Cookie: '__Host-language=pt' }, 'pt-BR'],
])('answers the headers %o in %s', async (headers, expectedLocale) => {
  const { text } = await requestAs().get(PAGE_PATH).set(headers);

  expect(text).toContain(`<html lang="${expectedLocale}">`);
});

it.each([
  ['text/html,*/*;q=0.8', 'text/html'],
  ['application/json, */*', 'application/problem+json'],
])('answers an unknown path that accepts %s with %s', async (accept, expectedType) => {
  const response = await requestAs().get('/unknown').set('Accept', accept);

  expect([response.status, response.type]).toEqual([404, expectedType]);
});

it('answers an oversized form with an error page', async () => {
  const response = await requestAs()
    .post(PAGE_PATH)
    .type('form')
    .send({ email: 'a'.repeat(20_000) });

  expect([response.status, response.type]).toEqual([413, 'text/html']);
});
