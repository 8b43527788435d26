import { inspect } from 'node:util';
import { AxiosError } from 'axios';
import { apiClient, setApiSession } from '../../../src/services/api/client';
import { i18n } from '../../../src/shared/i18n/i18n';
import { apiMock, buildProblem } from '../../support/apiMock';

afterEach(() => setApiSession(null));

it('sends the token', async () => {
  setApiSession({ token: 'abc', onUnauthorized: jest.fn() });

  await apiClient.get('/me');

  expect(apiMock.history.get[0].headers.Authorization).toBe('Bearer abc');
});

it('sends the language', async () => {
  await i18n.changeLanguage('pt');

  await apiClient.get('/me');

  expect(apiMock.history.get[0].headers['Accept-Language']).toBe('pt-BR');
});

it('sets a timeout of 20 seconds', async () => {
  await apiClient.get('/me');

  expect(apiMock.history.get[0].timeout).toBe(20_000);
});

it('converts a problem response to an ApiError', async () => {
  apiMock.onPost('/pix').reply(...buildProblem(403, 'wrong_pin', { remainingAttempts: 2 }));

  await expect(apiClient.post('/pix')).rejects.toMatchObject({
    code: 'wrong_pin',
    status: 403,
    remainingAttempts: 2,
  });
});

it('recognizes a timeout that Android reports as a network error', async () => {
  const request = { responseText: 'timeout' };
  apiMock
    .onGet('/me')
    .reply(config =>
      Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, request)),
    );

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'timeout' });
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

it('rejects a response that arrives in a later session', async () => {
  setApiSession({ token: 'earlier', onUnauthorized: jest.fn() });

  const request = apiClient.get('/me');
  setApiSession({ token: 'current', onUnauthorized: jest.fn() });

  await expect(request).rejects.toThrow('response belongs to an earlier session');
});
