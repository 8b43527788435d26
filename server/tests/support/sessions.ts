import { requestAs } from './server';

export function postSignIn({ email, password }, overrides = {}) {
  return requestAs()
    .post('/auth/login')
    .send({ email, password, ...overrides });
}

export async function signInOtherDevice(merchant) {
  return (await postSignIn(merchant, { deviceName: 'iPhone 15' }).expect(200)).body;
}

export async function isSignedIn(session) {
  return (await requestAs(session).get('/me')).status !== 401;
}
