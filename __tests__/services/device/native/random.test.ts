import { NativeModules } from 'react-native';

it('builds a UUID from the native random source when the runtime has no crypto', () => {
  delete global.crypto;
  global.RN$Bridgeless = true;
  NativeModules.RNGetRandomValues = {
    getRandomBase64: byteCount => Buffer.alloc(byteCount, 0x11).toString('base64'),
  };

  const { random } = require('../../../../src/services/device/native/random');

  expect(random.createUuid()).toBe('11111111-1111-4111-9111-111111111111');
});
