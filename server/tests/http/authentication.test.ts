import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { apiRoutes } from '../../src/apiRoutes';
import { getCookie, getHiddenValue, SIGN_IN_PATH } from '../support/backOffice';
import { fillPathParameters, PAGE_ROUTES } from '../support/pageRoutes';
import { requestAs } from '../support/server';

const PUBLIC_OPERATIONS = [
  'GET /health',
  'POST /auth/login',
  'POST /auth/register',
  'POST /recovery',
  // These take the secret of a recovery request instead of a session token.
  'POST /recovery/status',
  'POST /recovery/withdraw',
  'POST /recovery/complete',
];

const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.keys(pathItem).map(method => `${method.toUpperCase()} ${path}`),
);
const protectedOperations = operations.filter(operation => !PUBLIC_OPERATIONS.includes(operation));
const reviewerRoutes = PAGE_ROUTES.filter(({ path }) =>
  /^\/back-office(?!\/sign-(in|out)$)/.test(path),
);

function sendRequest(operation, caller?) {
  const [method, path] = operation.split(' ');
  return requestAs(caller)[method.toLowerCase()](path.replace(/\{\w+\}/g, randomUUID()));
}

it('finds every route of the server in openapi.json', () => {
  const routes = apiRoutes.map(({ method, path }) => `${method.toUpperCase()} ${path}`);

  expect(operations.toSorted()).toEqual(routes.toSorted());
});

it('lists only existing operations as public', () => {
  expect(operations).toEqual(expect.arrayContaining(PUBLIC_OPERATIONS));
});

it.each(protectedOperations)('%s refuses a request without a token', async operation => {
  const response = await sendRequest(operation);

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});

it.each(protectedOperations)('%s refuses an unknown token', async operation => {
  const response = await sendRequest(operation, { token: 'unknown-token' });

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});

it.each(reviewerRoutes)('$method $path sends a visitor to the sign-in page', async route => {
  const signInPage = await requestAs().get(SIGN_IN_PATH);

  const response = await sendRequest(
    `${route.method} ${fillPathParameters(route.path, randomUUID())}`,
  )
    .set('Cookie', getCookie(signInPage))
    .type('form')
    .send({ csrfToken: getHiddenValue(signInPage, 'csrfToken') });

  expect(response.headers.location).toBe(SIGN_IN_PATH);
});
