import { ChooseOnMapScreen } from '@/screens/ChooseOnMapScreen';
import { FollowingScreen } from '@/screens/FollowingScreen';
import { RouteScreen } from '@/screens/RouteScreen';
import { SearchScreen } from '@/screens/SearchScreen';

import { Stack } from './stack';

export const routeScreens = (
  <>
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="ChooseOnMap" component={ChooseOnMapScreen} />
    <Stack.Screen name="Route" component={RouteScreen} />
    <Stack.Screen name="Following" component={FollowingScreen} />
  </>
);
