import type { NetworkService } from '../../src/services/device/types';
import { createEmitter } from './emitter';
import type { FakeDeviceSettings } from './settings';

export interface FakeNetwork extends NetworkService {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(settings: FakeDeviceSettings): FakeNetwork {
  const changes = createEmitter<boolean>();
  return {
    subscribe(listener) {
      listener(settings.isOnline);
      return changes.subscribe(listener);
    },
    setOnline(isOnline) {
      settings.isOnline = isOnline;
      changes.emit(isOnline);
    },
  };
}
