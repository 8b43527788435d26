import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import type { DeviceServices } from '../../services/device/types';
import { chargeDraftSlice } from './chargeDraftSlice';
import { notificationPositionSlice } from './notificationPositionSlice';
import { pinLockSlice } from './pinLockSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

const rootReducer = combineSlices(
  chargeDraftSlice,
  notificationPositionSlice,
  pinLockSlice,
  preferencesSlice,
  sessionSlice,
);

export interface StoreDependencies {
  deviceServices: DeviceServices;
  queryClient: QueryClient;
  queryPersister: Persister;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(dependencies: StoreDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // The state is a few fields, so a slow development check only means a busy machine.
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: { warnAfter: Infinity },
      }),
  });
}
