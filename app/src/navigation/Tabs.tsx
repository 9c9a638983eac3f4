import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/UI';
import { colors, fonts, tones } from '../constants/theme';
import { useFetchAhead } from '../hooks/useFetchAhead';
import { useMessageCounts } from '../hooks/useMessages';
import { guardedScreen } from './appearance';
import type { TabRoutes } from './routes';
import { CallsScreen } from './screens/CallsScreen';
import { DashboardScreen } from './screens/DashboardScreen';
import { MessagesScreen } from './screens/MessagesScreen';
import { MoreScreen } from './screens/MoreScreen';
import { TicketsScreen } from './screens/TicketsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = {
  Dashboard: 'stats-chart',
  Calls: 'call',
  Messages: 'mail',
  Tickets: 'help-buoy',
  More: 'grid',
} as const;
const BAR_HEIGHT = 56;
const LARGEST_BADGE = 99;

export function Tabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { unreadCount } = useMessageCounts();
  useFetchAhead();
  const badge = {
    tabBarBadge: unreadCount > LARGEST_BADGE ? `${LARGEST_BADGE}+` : unreadCount,
    tabBarBadgeStyle: styles.badge,
    tabBarAccessibilityLabel: t('tabs.unreadMessages', { count: unreadCount }),
  };
  return (
    <Tab.Navigator
      screenLayout={guardedScreen}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`tabs.${name}`),
        tabBarActiveTintColor: tones.accent.text,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
            size={24}
            color={focused ? colors.accent : colors.secondary}
          />
        ),
      })}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Calls" component={CallsScreen} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={unreadCount > 0 ? badge : {}}
      />
      <Tab.Screen name="Tickets" component={TicketsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: {
    backgroundColor: tones.red.text,
    color: colors.onInk,
    fontFamily: fonts.semibold,
    fontSize: 11,
    end: -6,
  },
  // The item's own padding would cut "Nachrichten" short at 320 points.
  label: {
    fontFamily: fonts.medium,
    fontSize: 10,
    lineHeight: 14,
    marginHorizontal: -5,
    maxWidth: 120,
  },
});
