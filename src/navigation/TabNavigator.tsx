import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { Icon, type IconName } from '@/components/ui/Icon';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { usePermissionToExplain } from '@/hooks/use-permission-to-explain';
import { CheckScreen } from '@/screens/CheckScreen';
import { ContactsScreen } from '@/screens/ContactsScreen';
import { MapScreen } from '@/screens/MapScreen';
import { PermissionScreen } from '@/screens/PermissionScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import type { TabParams } from '@/types/navigation';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const ICON_BY_TAB: Record<keyof TabParams, IconName> = {
  Map: 'map',
  Contacts: 'account-multiple',
  Check: 'timer-outline',
  Settings: 'cog',
};

/** A permission's explanation takes the place of the tabs, so the SOS screen opens above it. */
export function TabNavigator() {
  const permissionName = usePermissionToExplain();
  if (permissionName) return <PermissionScreen key={permissionName} name={permissionName} />;

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: COMMON_STRINGS.tabs[route.name],
        tabBarIcon: ({ color, size }) => (
          <Icon name={ICON_BY_TAB[route.name]} color={color} size={size} />
        ),
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Contacts" component={ContactsScreen} />
      <Tab.Screen name="Check" component={CheckScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
