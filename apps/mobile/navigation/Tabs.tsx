import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '@/components/shell/TabBar';
import { colors } from '@/constants/theme';
import { accountTab } from './areas/account';
import { homeTab, searchTab } from './areas/browse';
import { ordersTab } from './areas/orders';
import { sellTab } from './areas/sell';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false, sceneStyle: { backgroundColor: colors.page } },
  screens: {
    Home: homeTab,
    Search: searchTab,
    Sell: sellTab,
    Orders: ordersTab,
    Account: accountTab,
  },
});
