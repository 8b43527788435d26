import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../types';

export function createNetwork(): NetworkService {
  // By default NetInfo polls a Google address on iOS. The app contacts only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not disable the app.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
