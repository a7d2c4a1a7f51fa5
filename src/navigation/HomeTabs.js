import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faToolbox } from '@fortawesome/free-solid-svg-icons/faToolbox';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import Icon from '../components/ui/Icon';
import { FONT_FAMILIES, TEXT_STYLES } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';
import { formatUnreadCount } from '../domain/club/chat';
import ClubScreen from '../screens/club/ClubScreen';
import GarageScreen from '../screens/garage/GarageScreen';
import GearScreen from '../screens/gear/GearScreen';
import RacingScreen from '../screens/racing/RacingScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { selectTotalUnreadCount } from '../store/club/chatSelectors';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'Garage', component: GarageScreen, icon: faWarehouse },
  { name: 'Racing', component: RacingScreen, icon: faFlagCheckered },
  { name: 'Gear', component: GearScreen, icon: faToolbox },
  { name: 'Club', component: ClubScreen, icon: faUsers },
  { name: 'Settings', component: SettingsScreen, icon: faGear },
];

const Tab = createBottomTabNavigator();

const buildTabOptions = ({ name, icon }, unreadCount) => ({
  tabBarIcon: ({ focused }) => (
    <Icon icon={icon} size={24} color={focused ? 'highlight' : 'onBrandSecondary'} />
  ),
  tabBarAccessibilityLabel: name,
  ...(unreadCount > 0 && {
    tabBarBadge: formatUnreadCount(unreadCount),
    tabBarAccessibilityLabel: `${name}, ${formatUnreadCount(unreadCount)} unread`,
  }),
});

const HomeTabs = () => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadMessageCount = useSelector(selectTotalUnreadCount);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.highlight,
        tabBarInactiveTintColor: colors.onBrandSecondary,
        tabBarLabelStyle: { ...TEXT_STYLES.tab, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: 0 },
        tabBarBadgeStyle: {
          fontFamily: FONT_FAMILIES.bold,
          fontSize: 11,
          lineHeight: 15,
          borderWidth: 1.5,
          borderColor: colors.brand,
          color: colors.onHighlight,
          backgroundColor: colors.highlight,
        },
      }}
    >
      {TABS.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={buildTabOptions(tab, tab.name === 'Club' ? unreadMessageCount : 0)}
        />
      ))}
    </Tab.Navigator>
  );
};

export default HomeTabs;
