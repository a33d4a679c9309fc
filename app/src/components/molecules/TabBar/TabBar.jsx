import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes } from '../../../theme';
import { Icon } from '../../atoms/Icon/Icon';

export const useTabBarOptions = () => ({
  headerShown: false,
  tabBarActiveTintColor: colors.primary,
  tabBarInactiveTintColor: colors.secondary,
  tabBarHideOnKeyboard: true,
  // Six labels share a phone's width, so larger ones would only be cut short.
  tabBarAllowFontScaling: false,
  tabBarLabelStyle: { fontSize: 12, lineHeight: 15, flexShrink: 0 },
  tabBarStyle: { height: sizes.tabBar + useSafeAreaInsets().bottom },
});

export const tabIcon = (name) =>
  function TabIcon({ focused, color }) {
    return <Icon name={focused ? name : `${name}-outline`} size={22} color={color} />;
  };
