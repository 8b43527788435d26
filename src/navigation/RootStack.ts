import type { StaticParamList } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMerchantQuery } from '../hooks/session/useMerchant';
import { useSessionStage } from '../hooks/session/useSessionStage';
import { LaunchScreen } from '../view/screens/launch/LaunchScreen';
import { CreatePinScreen } from '../view/screens/pin/CreatePinScreen';
import { accountScreens } from './flows/account';
import { applicationScreens } from './flows/application';
import { chargeScreens } from './flows/charge';
import { inactiveScreens } from './flows/inactive';
import { inPersonScreens } from './flows/inPerson';
import { notificationScreens } from './flows/notification';
import { outgoingScreens } from './flows/outgoing';
import { pixScreens } from './flows/pix';
import { profileScreens } from './flows/profile';
import { recoveryScreens } from './flows/recovery';
import { salesScreens } from './flows/sales';
import { signedOutScreens } from './flows/signedOut';
import { TabNavigator } from './TabNavigator';
import { renderTabsLayout } from './TabsLayout';

const useIsSignedOut = (): boolean => useSessionStage() === 'signedOut';
const useIsLoading = (): boolean => useSessionStage() === 'loading';
const useHasStatus = (): boolean => ['inactive', 'pinMissing'].includes(useSessionStage());
const useIsPinMissing = (): boolean => useSessionStage() === 'pinMissing';
const useIsActive = (): boolean => useSessionStage() === 'active';

function useIsApplicationEditable(): boolean {
  const status = useMerchantQuery().data?.status;
  return useSessionStage() === 'inactive' && (status === 'draft' || status === 'rejected');
}

/** When the open screens cease to exist, the stack opens the first screen that does exist. */
export const RootStack = createStackNavigator({
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: signedOutScreens },
    Loading: { if: useIsLoading, screens: { Launch: LaunchScreen } },
    PinMissing: { if: useIsPinMissing, screens: { CreatePin: CreatePinScreen } },
    // Status outlasts an approval, to announce it. A launch or sign-in after it opens CreatePin.
    Inactive: { if: useHasStatus, screens: { ...inactiveScreens, ...recoveryScreens } },
    Application: { if: useIsApplicationEditable, screens: applicationScreens },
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
        ...recoveryScreens,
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
