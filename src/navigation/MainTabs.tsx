import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import User from 'lucide-react-native/icons/user';
import { TabBar } from '../components/TabBar';
import { i18n } from '../i18n';
import { ProfileScreen } from '../screens/profile/ProfileScreen';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <TabBar {...props} />,
  screens: {
    Profile: {
      screen: ProfileScreen,
      options: {
        title: i18n.t('profile:title'),
        tabBarIcon: ({ color, size }) => <User color={color} size={size} />,
      },
    },
  },
});
