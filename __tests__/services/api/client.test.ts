import { inspect } from 'node:util';
import { apiClient, setApiSession } from '../../../src/services/api/client';
import { i18n } from '../../../src/shared/i18n/i18n';
import { apiMock, buildProblem } from '../../support/apiMock';

afterEach(() => setApiSession(null));

it('sends the token and the language, with a 20 s timeout', async () => {
  setApiSession({ token: 'abc', onUnauthorized: jest.fn() });
  await i18n.changeLanguage('pt');

  await apiClient.get('/me');

  expect(apiMock.history.get[0]).toMatchObject({
    timeout: 20_000,
    headers: { Authorization: 'Bearer abc', 'Accept-Language': 'pt-BR' },
  });
});

it('converts a problem response to an ApiError', async () => {
  apiMock.onPost('/pix').reply(...buildProblem(403, 'wrong_pin', { remainingAttempts: 2 }));

  await expect(apiClient.post('/pix')).rejects.toMatchObject({
    code: 'wrong_pin',
    status: 403,
    remainingAttempts: 2,
  });
});

it('keeps the request body and the token out of an error', async () => {
  setApiSession({ token: 'secret-token', onUnauthorized: jest.fn() });
  apiMock.onPost('/pix').networkError();

  const error = await apiClient.post('/pix', { pin: '246810' }).catch(rejection => rejection);

  expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(/246810|secret-token/);
});

it('ignores a 401 that answers an earlier token', async () => {
  const onUnauthorized = jest.fn();
  apiMock.onGet('/me').reply(...buildProblem(401, 'unauthorized'));
  setApiSession({ token: 'earlier', onUnauthorized });

  const request = apiClient.get('/me');
  setApiSession({ token: 'current', onUnauthorized });

  await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
