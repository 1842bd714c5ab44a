import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { Icon, type IconName } from '@/components/ui/Icon';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useAppStore } from '@/hooks/use-app-context';
import { FirstContactScreen } from '@/screens/account/FirstContactScreen';
import { PermissionScreen } from '@/screens/account/PermissionScreen';
import { CheckScreen } from '@/screens/check/CheckScreen';
import { ContactsScreen } from '@/screens/contacts/ContactsScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { isFirstContactStepOpen } from '@/stores/account/permission-intro-store';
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

/** A new walker's step replaces the tabs, so the SOS screen opens above it. */
export function TabNavigator() {
  const permissionName = usePermissionToExplain();
  const isFirstContactOffered = useAppStore('permissionIntro', isFirstContactStepOpen);
  const hasNoContacts = useAppStore('contacts', ({ contacts }) => contacts?.length === 0);
  if (permissionName) return <PermissionScreen key={permissionName} name={permissionName} />;
  if (isFirstContactOffered && hasNoContacts) return <FirstContactScreen />;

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
