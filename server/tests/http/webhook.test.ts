import { expect, it } from 'vitest';
import { postWebhook } from '../../dev/processor-simulator/Simulator';
import { requestAs, server } from '../support/server';

const UNKNOWN_EVENT = { type: 'unknown.event', data: {} };

it('acknowledges a signed event of an unknown type', async () => {
  expect(await postWebhook(server.url, UNKNOWN_EVENT)).toBe(204);
});

it('refuses an unsigned event', async () => {
  const response = await requestAs().post('/webhooks/processor').send(UNKNOWN_EVENT);

  expect(response.status).toBe(401);
});

it('refuses an event that was signed ten minutes ago', async () => {
  const signedAt = new Date(Date.now() - 10 * 60_000);

  expect(await postWebhook(server.url, UNKNOWN_EVENT, signedAt)).toBe(401);
});
