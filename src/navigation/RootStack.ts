import type { StaticParamList } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useSessionStage } from '../hooks/session/useSessionStage';
import { LaunchScreen } from '../view/screens/launch/LaunchScreen';
import { CreatePinScreen } from '../view/screens/pin/CreatePinScreen';
import { accountScreens } from './flows/account';
import { chargeScreens } from './flows/charge';
import { inactiveScreens } from './flows/inactive';
import { inPersonScreens } from './flows/inPerson';
import { notificationScreens } from './flows/notification';
import { outgoingScreens } from './flows/outgoing';
import { pixScreens } from './flows/pix';
import { profileScreens } from './flows/profile';
import { salesScreens } from './flows/sales';
import { signedOutScreens } from './flows/signedOut';
import { TabNavigator } from './TabNavigator';
import { renderTabsLayout } from './TabsLayout';

const useIsSignedOut = (): boolean => useSessionStage() === 'signedOut';
const useIsLoading = (): boolean => useSessionStage() === 'loading';
const useIsInactive = (): boolean => useSessionStage() === 'inactive';
const useIsPinMissing = (): boolean => useSessionStage() === 'pinMissing';
const useIsActive = (): boolean => useSessionStage() === 'active';

/** One group exists at a time, and it opens on its first screen. */
export const RootStack = createStackNavigator({
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: signedOutScreens },
    Loading: { if: useIsLoading, screens: { Launch: LaunchScreen } },
    Inactive: { if: useIsInactive, screens: inactiveScreens },
    PinMissing: { if: useIsPinMissing, screens: { CreatePin: CreatePinScreen } },
    Active: {
      if: useIsActive,
      screens: {
        Tabs: { screen: TabNavigator, layout: renderTabsLayout },
        ...accountScreens,
        ...chargeScreens,
        ...inPersonScreens,
        ...notificationScreens,
        ...outgoingScreens,
        ...pixScreens,
        ...profileScreens,
        ...salesScreens,
      },
    },
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
