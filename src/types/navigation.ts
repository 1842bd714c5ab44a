import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountScreenParams } from './account-navigation';
import type { ContactScreenParams } from './contact-navigation';
import type { EditorScreenParams } from './editor-navigation';
import type { RouteScreenParams } from './route-navigation';
import type { SosScreenParams } from './sos-navigation';

export type TabParams = {
  Map: undefined;
  Contacts: { section: 'mine' | 'watching' } | undefined;
  Check: undefined;
  Settings: undefined;
};

export type StackParams = AccountScreenParams &
  ContactScreenParams &
  EditorScreenParams &
  RouteScreenParams &
  SosScreenParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
