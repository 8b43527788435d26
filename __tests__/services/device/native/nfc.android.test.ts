import { NativeModules, Platform } from 'react-native';

let readerOptions;
let pendingRequest;
let card;

// The states and error strings of the library's NfcManager.java. Its JavaScript runs unmocked.
NativeModules.NfcManager = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  start: callback => callback(),
  setTimeout: (_timeoutMs, callback) => callback(),
  hasTagEventRegistration: callback => callback(null, readerOptions !== null),
  registerTagEvent(options, callback) {
    readerOptions = options;
    callback();
  },
  unregisterTagEvent(callback) {
    readerOptions = null;
    callback();
  },
  requestTechnology(_technologies, _options, callback) {
    if (pendingRequest) {
      callback('You can only issue one request at a time');
      return;
    }
    pendingRequest = callback;
  },
  cancelTechnologyRequest(callback) {
    pendingRequest?.('cancelled');
    pendingRequest = null;
    callback();
  },
  transceive: (bytes, callback) =>
    card ? callback(null, card(bytes)) : callback('transceive fail'),
};

let nfc;

async function startConnection() {
  const outcome = nfc.connect().then(
    () => 'connected',
    error => error.code,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { outcome };
}

async function connectCard(respond) {
  const { outcome } = await startConnection();
  card = respond;
  pendingRequest(null, 'IsoDep');
  await outcome;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  readerOptions = null;
  pendingRequest = null;
  card = null;
  nfc = require('../../../../src/services/device/native/nfc.android').createNfc();
});

afterEach(() => {
  jest.clearAllTimers();
});

it('exchanges APDU bytes with the card', async () => {
  await connectCard(command => [command[1], 0x90, 0x00]);

  const response = await nfc.transceive(Uint8Array.of(0x00, 0xa4, 0x04, 0x00));

  expect(response).toEqual(Uint8Array.of(0xa4, 0x90, 0x00));
});

it('polls for type A and type B cards in reader mode', async () => {
  await startConnection();

  expect(readerOptions).toMatchObject({ isReaderModeEnabled: true, readerModeFlags: 0x183 });
});

it('reports card_removed when the card leaves during an exchange', async () => {
  await connectCard(null);

  await expect(nfc.transceive(Uint8Array.of(0x00))).rejects.toMatchObject({ code: 'card_removed' });
});

it('reports card_removed when the tag cannot be connected', async () => {
  const { outcome } = await startConnection();

  pendingRequest(null, null);

  expect(await outcome).toBe('card_removed');
});

it('reports reader_failed for any other native error', async () => {
  const { outcome } = await startConnection();

  pendingRequest('fail to get current activity');

  expect(await outcome).toBe('reader_failed');
});

it('cancels a waiting connection on release', async () => {
  const { outcome } = await startConnection();

  await nfc.release();

  expect(await outcome).toBe('canceled');
});

it('leaves the reader off at whichever step of connect it is released', async () => {
  for (let microtaskCount = 0; microtaskCount < 60; microtaskCount += 1) {
    const outcome = nfc.connect().catch(error => error.code);
    for (let index = 0; index < microtaskCount; index += 1) {
      await Promise.resolve();
    }

    await nfc.release();
    await jest.runAllTimersAsync();

    expect([await outcome, readerOptions, pendingRequest]).toEqual(['canceled', null, null]);
  }
});

it('keeps the reader on when a retry directly follows a release', async () => {
  await connectCard(null);
  await nfc.release();

  await startConnection();
  await jest.runAllTimersAsync();

  expect(readerOptions).not.toBeNull();
  expect(pendingRequest).not.toBeNull();
});
