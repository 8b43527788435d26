import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AccountScreen } from '../view/screens/account/AccountScreen';
import { HomeScreen } from '../view/screens/home/HomeScreen';
import { PerformanceScreen } from '../view/screens/performance/PerformanceScreen';
import { SalesScreen } from '../view/screens/sales/SalesScreen';
import { TabBar } from './TabBar';

export const TabNavigator = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeScreen,
    Sales: SalesScreen,
    Performance: PerformanceScreen,
    Account: AccountScreen,
  },
});
