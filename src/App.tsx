import type { ReactElement } from 'react';
import { AppProviders, type AppProps } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ deviceServices, apiUrl }: AppProps): ReactElement {
  return (
    <AppProviders deviceServices={deviceServices} apiUrl={apiUrl}>
      <RootNavigator />
    </AppProviders>
  );
}
