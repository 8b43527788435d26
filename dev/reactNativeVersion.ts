import { Platform } from 'react-native';

// Below React Native 0.87, gifted-charts loads a native gradient module at import, which no browser has.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } });
