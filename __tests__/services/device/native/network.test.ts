import { DeviceEventEmitter, NativeModules } from 'react-native';

// The iOS module, which reports no reachability. The library's JavaScript runs unmocked.
NativeModules.RNCNetInfo = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
};

const { createNetwork } = require('../../../../src/services/device/native/network');

async function collectStates() {
  const states = [];
  createNetwork().subscribe(isOnline => states.push(isOnline));
  await new Promise(setImmediate);
  return states;
}

it('reports the current state on subscription', async () => {
  expect((await collectStates()).at(-1)).toBe(true);
});

it.each([
  ['none', false, false],
  ['unknown', null, true],
  ['cellular', true, true],
])('reports type %s with isConnected %s as isOnline %s', async (type, isConnected, expected) => {
  const states = await collectStates();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected });

  expect(states.at(-1)).toBe(expected);
});

it('sends no reachability request to a third party', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });

  await collectStates();

  expect(fetchSpy).not.toHaveBeenCalled();
});
