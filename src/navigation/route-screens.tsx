import { ReportScreen } from '@/screens/reports/ReportScreen';
import { FollowingScreen } from '@/screens/route/FollowingScreen';
import { RouteScreen } from '@/screens/route/RouteScreen';
import { ChooseOnMapScreen } from '@/screens/search/ChooseOnMapScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';

import { Stack } from './stack';

export const routeScreens = (
  <>
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="ChooseOnMap" component={ChooseOnMapScreen} />
    <Stack.Screen name="Route" component={RouteScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="Following" component={FollowingScreen} />
  </>
);
