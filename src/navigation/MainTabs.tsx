import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import User from 'lucide-react-native/icons/user';
import { TabBar } from '../components/TabBar';
import { useIsManager } from '../hooks/roles';
import { i18n } from '../i18n';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { BrowseScreen } from '../screens/browse/BrowseScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';

function createTabOptions(
  title: string,
  Glyph: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} />,
  };
}

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <TabBar {...props} />,
  screens: {
    Home: {
      screen: HomeScreen,
      options: createTabOptions(i18n.t('home:title'), House),
    },
    Browse: {
      screen: BrowseScreen,
      options: createTabOptions(i18n.t('browse:title'), Compass),
    },
    Analytics: {
      if: useIsManager,
      screen: AnalyticsScreen,
      options: createTabOptions(i18n.t('analytics:title'), ChartColumn),
    },
    Profile: {
      screen: ProfileScreen,
      options: createTabOptions(i18n.t('profile:title'), User),
    },
  },
});
