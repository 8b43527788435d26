import { expect, it } from 'vitest';
import { createLogger } from '../../src/logger';
import { requestAs } from '../support/server';

it.each([
  ['malformed JSON', '{"email":', { status: 400, code: 'malformed_request' }],
  [
    'a body over 16 kB',
    JSON.stringify({ email: 'a'.repeat(20_000) }),
    { status: 413, code: 'payload_too_large' },
  ],
  [
    'a missing field',
    '{"email":"ana@example.com"}',
    { status: 422, fieldErrors: [{ field: 'password', code: 'invalid_value' }] },
  ],
])('responds to %s with a problem document', async (_description, body, expectedProblem) => {
  const response = await requestAs().post('/auth/login').type('json').send(body);

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject(expectedProblem);
});

it("logs neither an error's message nor its detail", () => {
  const lines = [];
  const error = Object.assign(new SyntaxError('near\n    at 5555555555554444'), {
    detail: '5555555555554444',
  });

  createLogger('error', { write: line => lines.push(line) }).error({ error }, 'request failed');

  expect(lines[0]).toContain('SyntaxError');
  expect(lines[0]).not.toContain('5555555555554444');
});
