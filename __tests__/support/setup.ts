import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions, Platform, ReactNativeVersion } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));

// The preset's font scale is 2, which selects the layouts for large text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// The preset reports version 1000, and libraries choose their code path by version.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// Longer than the polling intervals that tests wait for.
configure({ asyncUtilTimeout: 15_000 });

// The default scheduler is a timer, whose renders would fall outside `act`.
notifyManager.setScheduler(queueMicrotask);

// Drops the previous test's timers and resets the clock to the time in jest.config.js.
beforeEach(() => {
  jest.useFakeTimers();
});

let consoleSpies;

beforeEach(() => {
  consoleSpies = ['error', 'warn'].map(method => jest.spyOn(console, method).mockClear());
});

afterEach(() => {
  expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
});
