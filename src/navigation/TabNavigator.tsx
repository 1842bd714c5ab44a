import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { Icon, type IconName } from '@/components/ui/Icon';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { PermissionScreen } from '@/screens/account/PermissionScreen';
import { CheckScreen } from '@/screens/check/CheckScreen';
import { ContactsScreen } from '@/screens/contacts/ContactsScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { TabParams } from '@/types/navigation';

import { TabBar } from './TabBar';
import { usePermissionToExplain } from './use-permission-to-explain';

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
