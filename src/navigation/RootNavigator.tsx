import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { useMerchantQuery } from '../hooks/session/useMerchant';
import { useSyncAppearance } from '../hooks/useSyncAppearance';
import { useAppSelector } from '../shared/redux/hooks';
import { AccountDeletedScreen } from '../view/screens/deletion/AccountDeletedScreen';
import { LockScreen } from '../view/screens/security/LockScreen';
import { navigationRef } from './navigationRef';
import { NotificationReceiver } from './NotificationReceiver';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

const SIGN_IN_STATE: InitialState = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator(): ReactElement {
  const sessionStatus = useAppSelector(state => state.session.status);
  const { data: merchant } = useMerchantQuery();
  const theme = useNavigationTheme();
  useSyncAppearance();

  if (sessionStatus === 'locked') {
    return <LockScreen />;
  }
  if (sessionStatus === 'deleted') {
    return <AccountDeletedScreen />;
  }
  return (
    <>
      {sessionStatus === 'signedIn' && merchant && <NotificationReceiver merchant={merchant} />}
      <Navigation
        // Unmounts a finished session's screens at once. Their data is gone, so they cannot animate out.
        key={sessionStatus}
        ref={navigationRef}
        initialState={sessionStatus === 'expired' ? SIGN_IN_STATE : undefined}
        theme={theme}
      />
    </>
  );
}
