import { QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { DesignSystemProvider } from './design-system';
import type { DeviceServices } from './services/device/types';
import { createAppRuntime, startAppRuntime } from './shared/appRuntime';
import { DeviceServicesContext } from './shared/context/DeviceServicesContext';
import { useAppSelector } from './shared/redux/hooks';
import { CrashScreen } from './view/screens/launch/CrashScreen';

export interface AppProps {
  deviceServices: DeviceServices;
  apiUrl: string;
}

/** Draws nothing until the stored theme and language are known, so that neither flickers. */
function ThemedRoot({ children }: PropsWithChildren): ReactElement | null {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useAppSelector(state => state.preferences.theme);
  const isRestoring = useAppSelector(state => state.session.status === 'restoring');
  const queryClient = useQueryClient();
  if (isRestoring) {
    return null;
  }
  return (
    <DesignSystemProvider colorScheme={theme === 'system' ? systemScheme : theme}>
      {/* A cached response that caused the crash would cause it again before any refetch. */}
      <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => queryClient.removeQueries()}>
        {children}
      </ErrorBoundary>
    </DesignSystemProvider>
  );
}

export function AppProviders({
  deviceServices,
  apiUrl,
  children,
}: PropsWithChildren<AppProps>): ReactElement {
  const runtime = useMemo(() => createAppRuntime(deviceServices), [deviceServices]);
  useEffect(() => startAppRuntime(runtime, apiUrl), [runtime, apiUrl]);

  return (
    <DeviceServicesContext value={deviceServices}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <ThemedRoot>{children}</ThemedRoot>
        </QueryClientProvider>
      </StoreProvider>
    </DeviceServicesContext>
  );
}
