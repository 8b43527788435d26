import supertest from 'supertest';
import { expect, it } from 'vitest';
import { server } from '../support/server';

it('answers a control with a wrong Pix key with the cause as text', async () => {
  const response = await supertest(server.simulatorUrl)
    .post('/control/incoming-pix')
    .type('form')
    .send({ pixKeyOrCode: 'abc' });

  expect(response.status).toBe(400);
  expect(response.text).toBe('pixKeyOrCode must be a key or a static code, received "abc"');
});
